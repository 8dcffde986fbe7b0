import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_MODEL_TIMEOUT_SECONDS } from '@/contract/assistant';
import { emailSchema } from '@/contract/fields';
import { planSchema } from '@/contract/plans';
import { StartupError } from './startup-error';

const VAPID_KEY_MESSAGE = 'expected a key from `npx web-push generate-vapid-keys`';

const listSchema = z.string().transform((value) => value.split(',').map((item) => item.trim()));

const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected comma-separated IP addresses or CIDR ranges',
);

const trustProxySchema = z.union(
  [
    z.coerce.number().int().min(0),
    listSchema.pipe(z.array(z.union([addressRangeSchema, z.enum(['loopback', 'linklocal', 'uniquelocal'])]))),
  ],
  'expected a hop count, or a comma-separated list of addresses, CIDR ranges or "loopback"',
);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SECRET_KEY: z.string().min(32, 'expected at least 32 characters, such as from `openssl rand -hex 32`'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'expected an origin without a path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
  WORKSPACE_CREATORS: listSchema.pipe(
    z.array(z.union([z.literal('*'), emailSchema], 'expected comma-separated e-mail addresses, or *')),
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  FILES_DIR: z.string().default('.data/files'),
  TRUST_PROXY: trustProxySchema.default(0),
  DEFAULT_PLAN: planSchema.default('standard'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  OUTBOUND_ALLOW: listSchema.pipe(z.array(addressRangeSchema)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z
    .string()
    .regex(/^\S{16,}$/, 'expected at least 16 characters, without spaces')
    .optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_FORCE_PATH_STYLE: z.stringbool().optional(),
  TURN_URLS: listSchema
    .pipe(
      z.array(
        z.string().regex(/^(stun|turns?):[^/\s]+$/, 'expected URLs such as turn:turn.example.com:3478'),
      ),
    )
    .optional(),
  TURN_SECRET: z.string().optional(),
  TURN_RELAY_ONLY: z.stringbool().default(false),
  JANUS_URL: z.url({ protocol: /^wss?$/ }).optional(),
  JANUS_API_SECRET: z.string().optional(),
  JANUS_ADMIN_KEY: z.string().optional(),
  VAPID_PUBLIC_KEY: z.base64url().length(87, VAPID_KEY_MESSAGE).optional(),
  VAPID_PRIVATE_KEY: z.base64url().length(43, VAPID_KEY_MESSAGE).optional(),
  VAPID_SUBJECT: z
    .url({ protocol: /^(mailto|https)$/, error: 'expected a mailto: or https: URL' })
    .optional(),
  ASSISTANT_URL: z.url({ protocol: /^https?$/ }).optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_API_KEY: z.string().optional(),
  ASSISTANT_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(MAX_MODEL_TIMEOUT_SECONDS).default(30),
});

type SettingName = keyof typeof settingsSchema.shape;

export const SETTING_NAMES = settingsSchema.keyof().options;

/** Each pair is an optional setting and another that it cannot work without. */
const SETTING_DEPENDENCIES: [SettingName, SettingName][] = [
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID'],
  ['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'],
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['TURN_URLS', 'TURN_SECRET'],
  ['TURN_SECRET', 'TURN_URLS'],
  ['TURN_RELAY_ONLY', 'TURN_URLS'],
  ['JANUS_URL', 'JANUS_API_SECRET'],
  ['JANUS_API_SECRET', 'JANUS_URL'],
  ['VAPID_PUBLIC_KEY', 'VAPID_PRIVATE_KEY'],
  ['VAPID_PRIVATE_KEY', 'VAPID_SUBJECT'],
  ['VAPID_SUBJECT', 'VAPID_PUBLIC_KEY'],
  ['ASSISTANT_URL', 'ASSISTANT_MODEL'],
  ['ASSISTANT_MODEL', 'ASSISTANT_URL'],
];

const configSchema = settingsSchema.superRefine((settings, context) => {
  for (const [name, requiredName] of SETTING_DEPENDENCIES) {
    if (!settings[name] || settings[requiredName]) continue;
    context.addIssue({ code: 'custom', path: [requiredName], message: `required when ${name} is set` });
  }
});

export type Config = z.infer<typeof configSchema>;

/** Validates the settings in `environment`. An empty value counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(pickBy(environment, Boolean), {
    error: (issue) => (issue.input === undefined ? 'required, but not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(['Invalid settings:', ...lines].join('\n'));
}
