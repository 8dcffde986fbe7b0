import { z } from 'zod';
import { emailSchema, idSchema } from '@/contract/fields';
import { BYTES_PER_GIGABYTE, PLAN_LIMITS, planSchema } from '@/contract/plans';
import type { Config } from '../config';
import { type ServerContext, systemClock } from '../context';
import { createSmtpMailer } from '../mail/mailer';
import { closeContext, openContext } from '../open-context';
import { StartupError } from '../startup-error';
import { checkServices } from './service-checks';
import { listWorkspaceSummaries, restoreAdmin, updatePlan } from './workspace-operations';

export const USAGE = `Usage: npm run admin -- COMMAND

  workspaces
      List the workspaces with their ids, plans and limits.
  set-plan --workspace ID --plan free|standard|premium [--members COUNT] [--storage-gb SIZE]
      Change the plan. A limit that is not given becomes the plan's default.
  restore-admin --workspace ID --email ADDRESS
      Make a member an admin, and reactivate them if they are deactivated.
  check [--mail-to ADDRESS]
      Connect to every configured service, and optionally send a test mail.`;

const MAX_LIMIT = 1_000_000;

type Command = {
  name: string;
  optionNames: string[];
  runCommand: (config: Config, options: object) => Promise<void>;
};

function defineCommand<Shape extends z.ZodRawShape>(
  name: string,
  optionShape: Shape,
  handleCommand: (config: Config, options: z.output<z.ZodObject<Shape>>) => Promise<void>,
): Command {
  return {
    name,
    optionNames: Object.keys(optionShape),
    async runCommand(config, options) {
      const result = z.object(optionShape).safeParse(options);
      if (result.success) return handleCommand(config, result.data);
      const lines = result.error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`);
      throw new StartupError(lines.join('\n'));
    },
  };
}

async function runWithContext(
  config: Config,
  operation: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const context = await openContext(config, { mailer: createSmtpMailer(config), clock: systemClock });
  await operation(context).finally(() => closeContext(context));
}

async function printWorkspaces(context: ServerContext): Promise<void> {
  console.table(await listWorkspaceSummaries(context));
}

export const COMMANDS = [
  defineCommand('workspaces', {}, (config) => runWithContext(config, printWorkspaces)),

  defineCommand(
    'set-plan',
    {
      workspace: idSchema,
      plan: planSchema,
      members: z.coerce.number().int().min(1).max(MAX_LIMIT).optional(),
      'storage-gb': z.coerce.number().positive().max(MAX_LIMIT).optional(),
    },
    (config, { workspace, plan, members, 'storage-gb': storageGigabytes }) =>
      runWithContext(config, async (context) => {
        const limits = { ...PLAN_LIMITS[plan] };
        if (members) limits.memberLimit = members;
        if (storageGigabytes) limits.storageLimitBytes = Math.round(storageGigabytes * BYTES_PER_GIGABYTE);
        await updatePlan(context, workspace, { plan, ...limits });
        await printWorkspaces(context);
      }),
  ),

  defineCommand(
    'restore-admin',
    { workspace: idSchema, email: emailSchema },
    (config, { workspace, email }) =>
      runWithContext(config, async (context) => {
        await restoreAdmin(context, workspace, email);
        console.log(`${email} is an admin.`);
      }),
  ),

  defineCommand('check', { 'mail-to': emailSchema.optional() }, (config, options) =>
    checkServices(config, options['mail-to']),
  ),
];
