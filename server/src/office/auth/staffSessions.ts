import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, lt } from 'drizzle-orm';
import { generateToken, hashToken } from '../../auth/tokens';
import type { ServerContext } from '../../context';
import { staffSessions } from './schema';

export const STAFF_SESSION_LIFETIME_MS = 12 * millisecondsInHour;

export function isStaffEmail({ config }: ServerContext, email: string): boolean {
  return config.STAFF_EMAILS.includes(email);
}

/** Returns the session's token. */
export async function createStaffSession({ database, clock }: ServerContext, email: string): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.getCurrentTime(), STAFF_SESSION_LIFETIME_MS);
  await database.insert(staffSessions).values({ tokenHash: hashToken(token), email, expiresAt });
  return token;
}

/** Returns undefined when the session has ended or its address is no longer in `STAFF_EMAILS`. */
export async function findStaffEmail(context: ServerContext, token: string): Promise<string | undefined> {
  const isUnexpired = gt(staffSessions.expiresAt, context.clock.getCurrentTime());
  const [session] = await context.database
    .select({ email: staffSessions.email })
    .from(staffSessions)
    .where(and(eq(staffSessions.tokenHash, hashToken(token)), isUnexpired));
  return session && isStaffEmail(context, session.email) ? session.email : undefined;
}

export async function revokeStaffSession({ database }: ServerContext, token: string): Promise<void> {
  await database.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredStaffSessions({ database, clock }: ServerContext): Promise<void> {
  await database.delete(staffSessions).where(lt(staffSessions.expiresAt, clock.getCurrentTime()));
}
