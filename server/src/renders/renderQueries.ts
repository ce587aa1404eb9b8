import type { Render, RenderListQuery, RenderPage } from '@patiowright/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { getDesignRow } from '../designs/designQueries';
import { NotFoundError } from '../http/ApiError';
import { buildPage, matchAfterTimeCursor } from '../http/pagination';
import { createImageUrl } from '../media/mediaUrls';
import { getRenderQuota } from './quota';
import { renders, type RenderRow } from './schema';

export function serializeRender(context: ServerContext, { origin }: Caller, row: RenderRow): Render {
  return {
    id: row.id,
    designId: row.designId,
    version: row.version,
    state: row.state,
    error: row.error,
    widthPx: row.widthPx,
    heightPx: row.heightPx,
    photoUrl: createImageUrl(context, origin, row.photoMediaId),
    compositeUrl: createImageUrl(context, origin, row.compositeMediaId),
    resultUrl: row.resultMediaId && createImageUrl(context, origin, row.resultMediaId),
    createdAt: row.createdAt.toISOString(),
  };
}

/** The renders of one design, newest first. */
export async function listRenders(context: ServerContext, caller: Caller, query: RenderListQuery): Promise<RenderPage> {
  const design = await getDesignRow(context, caller, query.designId);
  const isAfterCursor = matchAfterTimeCursor(renders.createdAt, renders.id, query.cursor);
  const rows = await context.database
    .select()
    .from(renders)
    .where(and(eq(renders.designId, design.id), isAfterCursor))
    .orderBy(desc(renders.createdAt), desc(renders.id))
    .limit(query.limit + 1);
  const page = buildPage(rows, {
    limit: query.limit,
    getSortKey: row => ({ timeMs: row.createdAt.getTime(), id: row.id }),
    serializeRow: row => serializeRender(context, caller, row),
  });
  return { ...page, quota: await getRenderQuota(context, caller.teamId) };
}

export async function getRenderRow({ database }: ServerContext, caller: Caller, renderId: string): Promise<RenderRow> {
  const [row] = await database
    .select()
    .from(renders)
    .where(and(eq(renders.teamId, caller.teamId), eq(renders.id, renderId)));
  if (!row) {
    throw new NotFoundError(`Render not found: renderId=${renderId}`);
  }
  return row;
}
