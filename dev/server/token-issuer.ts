import { and, eq, inArray } from 'drizzle-orm';
import express, { Router } from 'express';
import { emailSchema } from '@/contract/fields';
import type { ServerContext } from '@/server/src/context';
import { signTicket } from '@/server/src/modules/auth/signed-tokens';
import { members } from '@/server/src/modules/members/members.tables';
import { type DemoMemberKey, getDemoEmail } from './demo/company';

const TEST_LOGIN_KEYS: DemoMemberKey[] = ['jiwon', 'haruka', 'quang', 'mateo'];

/** Issues sign-in tickets without a code, for the test logins on the sign-in screen. */
export function createTokenIssuer(context: ServerContext): Router {
  const router = Router();
  router.get('/logins', async (_request, response) => {
    const { email, name, title, role, workspaceId } = members;
    const logins = await context.db
      .select({ email, name, title, role, workspaceId })
      .from(members)
      .where(and(inArray(email, TEST_LOGIN_KEYS.map(getDemoEmail)), eq(members.status, 'active')))
      .orderBy(name);
    response.json({ logins });
  });
  router.post('/tickets', express.json(), async (request, response) => {
    response.json({ ticket: await signTicket(context, emailSchema.parse(request.body.email)) });
  });
  return router;
}
