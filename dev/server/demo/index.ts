import { eq } from 'drizzle-orm';
import type { ServerContext } from '@/server/src/context';
import { members } from '@/server/src/modules/members/members.tables';
import { seedAttendance } from './attendance';
import { seedCalls } from './calls';
import { seedChat } from './chat';
import { createDemoCompany, DEMO_ADMIN_KEY, type DemoCompany, getDemoEmail } from './company';
import { seedFiles } from './files';
import { seedNotifications } from './notifications';
import { seedIntegrations } from './integrations';
import { seedOpenApi } from './open-api';
import { seedOrganization } from './organization';
import { seedTodos } from './todos';
import { seedWorkboard } from './workboard';

type SeedFunction = (context: ServerContext, company: DemoCompany) => Promise<void>;

/** One per feature, in dependency order. */
const SEED_FUNCTIONS: SeedFunction[] = [
  seedOrganization,
  seedAttendance,
  seedOpenApi,
  seedIntegrations,
  seedChat,
  seedFiles,
  seedTodos,
  seedWorkboard,
  seedCalls,
  seedNotifications,
];

/** Creates the demo company unless the database already has it. */
export async function seedDemoCompany(context: ServerContext): Promise<void> {
  const adminCount = await context.db.$count(members, eq(members.email, getDemoEmail(DEMO_ADMIN_KEY)));
  if (adminCount > 0) return;
  const company = await createDemoCompany(context);
  for (const seedFeature of SEED_FUNCTIONS) await seedFeature(context, company);
}
