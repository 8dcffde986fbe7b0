import type { ServerContext } from '@/server/src/context';
import { authorizeApiKey } from '@/server/src/modules/api-keys/api-key-authorization.service';
import { createApiKey } from '@/server/src/modules/api-keys/api-keys.service';
import { postNotice } from '@/server/src/modules/open-api/notices.service';
import { DEMO_ADMIN_KEY, type DemoCompany } from './company';

export async function seedOpenApi(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  const { secret } = await createApiKey(context, actors[DEMO_ADMIN_KEY], {
    label: 'HR system',
    scopes: ['attendance:write', 'message:write'],
  });
  const apiKey = await authorizeApiKey(context, secret, ['message:write']);
  for (const { memberId } of Object.values(actors)) {
    await postNotice(context, apiKey, { memberId, body: 'Your payslip for last month is ready.' });
  }
}
