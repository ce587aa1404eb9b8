import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@patiowright/core';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInHour } from 'date-fns/constants';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import { renderEmail } from '../email/renderEmail';
import { ApiError } from '../http/ApiError';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { areSignaturesEqual, createSignature } from '../signatures';
import { signInCodes, type SignInPurpose } from './schema';
import { buildSignInCodeEmail } from './signInCodeEmail';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxCount: 10, windowSeconds: secondsInHour };
const CODES_PER_IP: RateLimit = { name: 'codesPerIp', maxCount: 60, windowSeconds: secondsInHour };
const ATTEMPTS_PER_IP: RateLimit = { name: 'codeAttemptsPerIp', maxCount: 120, windowSeconds: secondsInHour };

type CodeRequest = { email: string; purpose: SignInPurpose; ipAddress: string };
type CodeAttempt = CodeRequest & { code: string };

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

// Keyed, because a plain hash of one in a million values is reversed by enumeration.
function hashCode(context: ServerContext, { email, purpose }: CodeRequest, code: string): string {
  return createSignature(context.config, ['signInCode', purpose, email, code]);
}

function matchCodeRow({ email, purpose }: CodeRequest): SQL | undefined {
  return and(eq(signInCodes.email, email), eq(signInCodes.purpose, purpose));
}

function createCodeExpiredError(): ApiError {
  return new ApiError({ code: 'codeExpired' }, 'The code is expired, was used or has no attempts left');
}

/** Stores and returns a new code, which replaces the previous one. */
export async function issueSignInCode(context: ServerContext, codeRequest: CodeRequest): Promise<string> {
  const { email, purpose, ipAddress } = codeRequest;
  await consumeRateLimit(context, CODES_PER_IP, ipAddress);
  await consumeRateLimit(context, CODES_PER_EMAIL, email);

  const code = generateCode();
  const expiresAt = addMinutes(context.clock.getCurrentTime(), SIGN_IN_CODE_LIFETIME_MINUTES);
  const codeState = { codeHash: hashCode(context, codeRequest, code), attemptCount: 0, expiresAt };
  await context.database
    .insert(signInCodes)
    .values({ email, purpose, ...codeState })
    .onConflictDoUpdate({ target: [signInCodes.email, signInCodes.purpose], set: codeState });
  return code;
}

/** Emails a new code. It behaves alike for known and unknown addresses. */
export async function sendSignInCode(context: ServerContext, codeRequest: CodeRequest): Promise<void> {
  const code = await issueSignInCode(context, codeRequest);
  const message = renderEmail(codeRequest.email, buildSignInCodeEmail(code, codeRequest.purpose));
  try {
    // Not a job, whose payload would store the code unhashed.
    await context.integrations.mailer.sendEmail(message);
  } catch (error) {
    throw new ApiError({ code: 'emailNotSent' }, 'The mail server did not accept the message', { cause: error });
  }
}

/** Proves that the caller controls `email` and invalidates the code, or throws `codeIncorrect` or `codeExpired`. */
export async function consumeSignInCode(context: ServerContext, attempt: CodeAttempt): Promise<void> {
  const { database, clock } = context;
  await consumeRateLimit(context, ATTEMPTS_PER_IP, attempt.ipAddress);

  // One statement counts the attempt before the comparison, so concurrent attempts cannot exceed the limit.
  const hasAttemptsLeft = lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE);
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchCodeRow(attempt), hasAttemptsLeft, gt(signInCodes.expiresAt, clock.getCurrentTime())))
    .returning();
  if (!storedCode) {
    throw createCodeExpiredError();
  }
  if (!areSignaturesEqual(storedCode.codeHash, hashCode(context, attempt, attempt.code))) {
    throw new ApiError({ code: 'codeIncorrect' }, 'The code is incorrect');
  }

  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(matchCodeRow(attempt), eq(signInCodes.codeHash, storedCode.codeHash)));
  if (rowCount === 0) {
    throw createCodeExpiredError();
  }
}

export async function deleteExpiredSignInCodes({ database, clock }: ServerContext): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.getCurrentTime()));
}
