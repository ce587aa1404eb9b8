import type { CreateRenderRequest, CreateReportRequest, Render } from '@patiowright/core';
import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getDesignRowForUpdate } from '../designs/designQueries';
import { getVersionRow } from '../designs/versionQueries';
import { NotFoundError } from '../http/ApiError';
import { enqueueJob } from '../jobs/enqueueJob';
import { storeMedia } from '../media/media';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { createContentReport } from '../reports/reports';
import { requireEntitlement } from '../subscriptions/subscriptions';
import { lockTeamRow } from '../teams/teams';
import { requireAiConsent } from '../users/aiConsent';
import { consumeRenderQuota } from './quota';
import { prepareRenderImages, type RenderImages, type RenderUpload } from './renderImages';
import { generateRenderJob } from './renderJob';
import { getRenderRow, serializeRender } from './renderQueries';
import { changeRenderState, matchRenderInState } from './renderStates';
import { renders, type RenderRow } from './schema';

// Failed renders use no quota, so this limit bounds them.
const RENDER_ATTEMPTS_PER_TEAM: RateLimit = {
  name: 'renderAttemptsPerTeam',
  maxCount: 60,
  windowSeconds: secondsInHour,
};

/** Checks the plan, the consent and the rate limit. Call it before `createRender` and `retryRender`. */
export async function authorizeRenderAttempt(context: ServerContext, { teamId, userId }: Caller): Promise<void> {
  await requireEntitlement(context, teamId, 'photoRenders');
  await requireAiConsent(context, userId);
  await consumeRateLimit(context, RENDER_ATTEMPTS_PER_TEAM, teamId);
}

async function startRender(transaction: ServerContext, render: RenderRow): Promise<void> {
  await consumeRenderQuota(transaction, render);
  await enqueueJob(transaction, generateRenderJob, { renderId: render.id });
}

async function insertRender(
  transaction: ServerContext,
  caller: Caller,
  { id, designId, version, size, photo, composite }: CreateRenderRequest & RenderImages,
): Promise<RenderRow> {
  await getDesignRowForUpdate(transaction, caller, designId);
  await getVersionRow(transaction, caller, { designId, version });
  const now = transaction.clock.getCurrentTime();
  const [render] = await transaction.database
    .insert(renders)
    .values({
      ...size,
      id,
      teamId: caller.teamId,
      designId,
      version,
      requesterId: caller.userId,
      state: 'queued',
      photoMediaId: await storeMedia(transaction, photo),
      compositeMediaId: await storeMedia(transaction, composite),
      createdAt: now,
      stateChangedAt: now,
    })
    .returning();
  return render;
}

/** A repeated `id` returns the existing render. */
export async function createRender(
  context: ServerContext,
  caller: Caller,
  { photo, overlay, ...fields }: CreateRenderRequest & RenderUpload,
): Promise<Render> {
  const images = await prepareRenderImages({ photo, overlay });
  return runInTransaction(context, async transaction => {
    await lockTeamRow(transaction, caller.teamId);
    const isRepeatedRequest = (await transaction.database.$count(renders, eq(renders.id, fields.id))) > 0;
    if (!isRepeatedRequest) {
      await startRender(transaction, await insertRender(transaction, caller, { ...fields, ...images }));
    }
    return serializeRender(transaction, caller, await getRenderRow(transaction, caller, fields.id));
  });
}

/** Queues a failed render again. A render in any other state is returned unchanged. */
export function retryRender(context: ServerContext, caller: Caller, renderId: string): Promise<Render> {
  return runInTransaction(context, async transaction => {
    await lockTeamRow(transaction, caller.teamId);
    const row = await getRenderRow(transaction, caller, renderId);
    const [queuedRow] = await changeRenderState(transaction, matchRenderInState(row.id, 'failed'), {
      state: 'queued',
      requesterId: caller.userId,
    });
    if (queuedRow) {
      await startRender(transaction, queuedRow);
    }
    return serializeRender(transaction, caller, queuedRow ?? row);
  });
}

export async function deleteRender(context: ServerContext, caller: Caller, renderId: string): Promise<void> {
  const { id } = await getRenderRow(context, caller, renderId);
  await context.database.delete(renders).where(eq(renders.id, id));
}

export async function reportRender(
  context: ServerContext,
  caller: Caller,
  { renderId, ...report }: CreateReportRequest & { renderId: string },
): Promise<void> {
  const { resultMediaId, state } = await getRenderRow(context, caller, renderId);
  if (!resultMediaId) {
    throw new NotFoundError(`Render has no result: renderId=${renderId}, state=${state}`);
  }
  await createContentReport(context, caller, { ...report, kind: 'render', imageMediaId: resultMediaId });
}
