import { and, eq } from 'drizzle-orm';
import { sessions } from '../auth/schema';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../http/ApiError';
import { memberships } from '../teams/schema';
import { deviceTokens, type DeviceTokenRow } from './schema';

/** Replaces the session's earlier token, and takes `token` over from the device's previous session. */
export function registerDeviceToken(context: ServerContext, { token, sessionId }: DeviceTokenRow): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
    if (!session) {
      throw new ApiError({ code: 'unauthenticated' }, `Session has ended: sessionId=${sessionId}`);
    }
    await database.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
    await database
      .insert(deviceTokens)
      .values({ token, sessionId })
      .onConflictDoUpdate({ target: deviceTokens.token, set: { sessionId } });
  });
}

export async function deleteDeviceToken({ database }: ServerContext, token: string): Promise<void> {
  await database.delete(deviceTokens).where(eq(deviceTokens.token, token));
}

/** The tokens of every device on which a member of the team is signed in. */
export async function listTeamDeviceTokens({ database }: ServerContext, teamId: string): Promise<string[]> {
  const rows = await database
    .select({ token: deviceTokens.token })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
    .innerJoin(memberships, and(eq(memberships.userId, sessions.userId), eq(memberships.teamId, teamId)));
  return rows.map(row => row.token);
}
