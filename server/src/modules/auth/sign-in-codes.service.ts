import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { computeHmac } from '../../secrets';
import { signInCodes } from './auth.tables';
import { SIGN_IN_MAIL_TEMPLATES } from './sign-in-codes.mail';

const MAX_ATTEMPTS_PER_CODE = 5;

const codeRequestLimit = defineRateLimit({
  name: 'codes-per-email',
  maxCount: 10,
  windowSeconds: 3600,
  store: 'database',
  isScaled: true,
});

/** Counts across resends, so that requesting a new code does not reset the brute-force limit. */
const failedAttemptLimit = defineRateLimit({
  name: 'failed-codes-per-email',
  maxCount: 10,
  windowSeconds: 3600,
  store: 'database',
  isScaled: false,
});

function hashCode(context: ServerContext, email: string, code: string): string {
  return computeHmac(context.config, 'sign-in-code', `${email}:${code}`);
}

/** Mails a code to any address without a member lookup, so neither result nor timing reveals an account. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  await codeRequestLimit.consumePoint(context, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: dayjs(context.clock.now()).add(SIGN_IN_CODE_TTL_MINUTES, 'minute').toISOString(),
  };
  await context.db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  try {
    await context.mailer.sendMail({ to: email, ...SIGN_IN_MAIL_TEMPLATES[language](code) });
  } catch (error) {
    context.logger.error({ err: error }, 'Sign-in code was not delivered');
    await codeRequestLimit.refundPoint(context, email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the sign-in code.');
  }
}

/** The attempt is counted before the comparison, so parallel guesses cannot exceed the limit. */
async function deleteMatchingCode(context: ServerContext, email: string, code: string): Promise<boolean> {
  const attempt = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, context.clock.now().toISOString()),
      ),
    );
  if (attempt.rowCount === 0) return false;
  const deletion = await context.db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))));
  return deletion.rowCount === 1;
}

export async function consumeSignInCode(context: ServerContext, email: string, code: string): Promise<void> {
  await failedAttemptLimit.consumePoint(context, email);
  if (!(await deleteMatchingCode(context, email, code))) {
    throw new ApiError('invalid_code', 'The code is wrong, expired or already used.');
  }
  await failedAttemptLimit.refundPoint(context, email);
}

export async function deleteExpiredCodes(context: ServerContext): Promise<void> {
  await context.db.delete(signInCodes).where(lte(signInCodes.expiresAt, context.clock.now().toISOString()));
}
