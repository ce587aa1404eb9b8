import { MONTHLY_RENDER_LIMIT, type RenderQuota } from '@patiowright/core';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { renderUsages, type RenderRow } from './schema';

function getMonthStart(time: Date, monthOffset = 0): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() + monthOffset));
}

export async function getRenderQuota({ database, clock }: ServerContext, teamId: string): Promise<RenderQuota> {
  const now = clock.getCurrentTime();
  const monthStart = getMonthStart(now);
  const nextMonthStart = getMonthStart(now, 1);
  const usedCount = await database.$count(
    renderUsages,
    and(eq(renderUsages.teamId, teamId), gte(renderUsages.createdAt, monthStart)),
  );
  return { remainingCount: Math.max(0, MONTHLY_RENDER_LIMIT - usedCount), resetsAt: nextMonthStart.toISOString() };
}

/** Counts `render` toward this month, or throws `renderLimitExceeded`. The transaction must hold the team's row lock. */
export async function consumeRenderQuota(transaction: ServerContext, { id, teamId }: RenderRow): Promise<void> {
  const { remainingCount } = await getRenderQuota(transaction, teamId);
  if (remainingCount === 0) {
    const message = `Team has used its ${MONTHLY_RENDER_LIMIT} renders of this month: teamId=${teamId}`;
    throw new ApiError({ code: 'renderLimitExceeded', limit: MONTHLY_RENDER_LIMIT }, message);
  }
  const createdAt = transaction.clock.getCurrentTime();
  await transaction.database.insert(renderUsages).values({ teamId, renderId: id, createdAt });
}

export async function deleteOldRenderUsages({ database, clock }: ServerContext): Promise<void> {
  await database.delete(renderUsages).where(lt(renderUsages.createdAt, getMonthStart(clock.getCurrentTime())));
}
