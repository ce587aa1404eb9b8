import { versionNumberSchema, type DesignVersion, type Page, type PageQuery } from '@patiowright/core';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor } from '../http/pagination';
import { createImageUrl } from '../media/mediaUrls';
import { users } from '../users/schema';
import { getDesignRow, matchDesign } from './designQueries';
import type { VersionKey } from './params';
import { designs, designVersions } from './schema';

type VersionRow = typeof designVersions.$inferSelect & { authorName: string | null };

function selectVersions({ database }: ServerContext) {
  return database
    .select({ ...getTableColumns(designVersions), authorName: users.displayName })
    .from(designVersions)
    .leftJoin(users, eq(users.id, designVersions.authorId));
}

function serializeVersion(context: ServerContext, caller: Caller, row: VersionRow): DesignVersion {
  const { designId, version, spec, note, authorName, thumbnailMediaId, createdAt } = row;
  const thumbnailUrl = thumbnailMediaId && createImageUrl(context, caller.origin, thumbnailMediaId);
  return { designId, version, spec, note, authorName, thumbnailUrl, createdAt: createdAt.toISOString() };
}

export function matchVersion({ designId, version }: VersionKey): SQL | undefined {
  return and(eq(designVersions.designId, designId), eq(designVersions.version, version));
}

/** Returns the version that a stored quote or render refers to, in whichever team. */
export async function getReferencedVersionRow(context: ServerContext, key: VersionKey): Promise<VersionRow> {
  const [row] = await selectVersions(context).where(matchVersion(key));
  return row;
}

/** Newest first. */
export async function listVersions(
  context: ServerContext,
  caller: Caller,
  query: PageQuery & { designId: string },
): Promise<Page<DesignVersion>> {
  const design = await getDesignRow(context, caller, query.designId);
  const cursor = decodeCursor(versionNumberSchema, query.cursor);
  const rows = await selectVersions(context)
    .where(and(eq(designVersions.designId, design.id), cursor ? lt(designVersions.version, cursor) : undefined))
    .orderBy(desc(designVersions.version))
    .limit(query.limit + 1);
  return buildPage(rows, {
    limit: query.limit,
    getSortKey: row => row.version,
    serializeRow: row => serializeVersion(context, caller, row),
  });
}

export async function getVersionRow(context: ServerContext, caller: Caller, key: VersionKey): Promise<VersionRow> {
  const [row] = await selectVersions(context)
    .innerJoin(designs, eq(designs.id, designVersions.designId))
    .where(and(matchDesign(caller, key.designId), eq(designVersions.version, key.version)));
  if (!row) {
    throw new NotFoundError(`Version not found: designId=${key.designId}, version=${key.version}`);
  }
  return row;
}

export async function getVersion(context: ServerContext, caller: Caller, key: VersionKey): Promise<DesignVersion> {
  return serializeVersion(context, caller, await getVersionRow(context, caller, key));
}
