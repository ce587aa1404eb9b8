import type { RenderError, RenderState } from '@patiowright/core';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray, lt, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { renders, renderUsages, type RenderRow } from './schema';

/** Longer than the model's timeout, so only a render whose worker has died reaches it. */
const MAX_RUNNING_MINUTES = 5;
/** Allows for a backlog. A worker that dies just after it takes a job leaves the render queued. */
const MAX_QUEUED_MINUTES = 30;

type StateChange = Pick<RenderRow, 'state'> & Partial<Pick<RenderRow, 'error' | 'resultMediaId' | 'requesterId'>>;

export function matchRenderInState(renderId: string, state: RenderState): SQL | undefined {
  return and(eq(renders.id, renderId), eq(renders.state, state));
}

/** Returns the changed rows. `condition` includes the previous state, so only one of two concurrent changes applies. */
export function changeRenderState(
  { database, clock }: ServerContext,
  condition: SQL | undefined,
  change: StateChange,
): Promise<RenderRow[]> {
  const stateChangedAt = clock.getCurrentTime();
  return database
    .update(renders)
    .set({ error: null, ...change, stateChangedAt })
    .where(condition)
    .returning();
}

/** Fails the renders that match `condition`, and returns their quota to their teams. */
export function failRenders(context: ServerContext, condition: SQL | undefined, error: RenderError): Promise<void> {
  return runInTransaction(context, async transaction => {
    const rows = await changeRenderState(transaction, condition, { state: 'failed', error });
    const renderIds = rows.map(row => row.id);
    await transaction.database.delete(renderUsages).where(inArray(renderUsages.renderId, renderIds));
  });
}

/** A render's job has one attempt, so the render of a killed worker is failed here, and the user can retry it. */
export function failStalledRenders(context: ServerContext): Promise<void> {
  const now = context.clock.getCurrentTime();
  const isStalled = or(
    and(eq(renders.state, 'running'), lt(renders.stateChangedAt, subMinutes(now, MAX_RUNNING_MINUTES))),
    and(eq(renders.state, 'queued'), lt(renders.stateChangedAt, subMinutes(now, MAX_QUEUED_MINUTES))),
  );
  return failRenders(context, isStalled, 'interrupted');
}
