import type { SessionTokens } from '@patiowright/core';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { runInTransaction } from '../db/transaction';
import { sessions, sessionTokens } from './schema';
import { generateToken, hashToken } from './tokens';

const ACCESS_TOKEN_LIFETIME_MINUTES = 60;
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

type SessionRow = typeof sessions.$inferSelect;

export type Session = { sessionId: string; userId: string };

/** A refresh token that was issued before this time is expired. */
function getRefreshCutoffTime({ clock }: ServerContext): Date {
  return subDays(clock.getCurrentTime(), REFRESH_TOKEN_LIFETIME_DAYS);
}

async function issueTokens(transaction: ServerContext, session: SessionRow): Promise<SessionTokens> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  const storedTokens = {
    accessTokenHash: hashToken(tokens.accessToken),
    refreshTokenHash: hashToken(tokens.refreshToken),
    issuedAt: session.refreshedAt,
  };
  await transaction.database
    .insert(sessionTokens)
    .values({ sessionId: session.id, generation: session.generation, ...storedTokens })
    .onConflictDoUpdate({ target: [sessionTokens.sessionId, sessionTokens.generation], set: storedTokens });
  return tokens;
}

export function createSession(context: ServerContext, userId: string): Promise<SessionTokens> {
  return runInTransaction(context, async transaction => {
    const refreshedAt = transaction.clock.getCurrentTime();
    const [session] = await transaction.database.insert(sessions).values({ userId, refreshedAt }).returning();
    return issueTokens(transaction, session);
  });
}

/**
 * Exchanges a refresh token for the next pair, or returns null when the token is invalid. A token stays valid until
 * its successor is used, so that a lost response does not sign the user out. After that, its use revokes the session.
 */
export function refreshSession(context: ServerContext, refreshToken: string): Promise<SessionTokens | null> {
  return runInTransaction(context, async transaction => {
    const isUnexpired = gt(sessionTokens.issuedAt, getRefreshCutoffTime(transaction));
    const [token] = await transaction.database
      .select({ sessionId: sessions.id, generation: sessionTokens.generation, newestGeneration: sessions.generation })
      .from(sessionTokens)
      .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
      .where(and(eq(sessionTokens.refreshTokenHash, hashToken(refreshToken)), isUnexpired))
      .for('update', { of: sessions });
    if (!token) {
      return null;
    }
    const nextGeneration = token.generation + 1;
    if (nextGeneration < token.newestGeneration) {
      await revokeSession(transaction, token.sessionId);
      return null;
    }
    const [session] = await transaction.database
      .update(sessions)
      .set({ generation: nextGeneration, refreshedAt: transaction.clock.getCurrentTime() })
      .where(eq(sessions.id, token.sessionId))
      .returning();
    return issueTokens(transaction, session);
  });
}

const prepareSessionQuery = definePreparedQuery(database => {
  const hasToken = eq(sessionTokens.accessTokenHash, sql.placeholder('tokenHash'));
  return database
    .select({ sessionId: sessions.id, userId: sessions.userId })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(and(hasToken, gt(sessionTokens.issuedAt, sql.placeholder('cutoffTime'))))
    .prepare('findSession');
});

export async function findSession(context: ServerContext, accessToken: string): Promise<Session | undefined> {
  const cutoffTime = subMinutes(context.clock.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES);
  const tokenHash = hashToken(accessToken);
  const [session] = await prepareSessionQuery(context.database).execute({ tokenHash, cutoffTime });
  return session;
}

export async function revokeSession({ database }: ServerContext, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions(context: ServerContext): Promise<void> {
  const cutoffTime = getRefreshCutoffTime(context);
  await context.database.delete(sessions).where(lt(sessions.refreshedAt, cutoffTime));
  await context.database.delete(sessionTokens).where(lt(sessionTokens.issuedAt, cutoffTime));
}
