import type { SaveVersionRequest, SaveVersionResponse, UploadThumbnailResponse } from '@patiowright/core';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../http/ApiError';
import { storeMedia, type MediaFile } from '../media/media';
import { createImageUrl } from '../media/mediaUrls';
import { getDesignRowForUpdate, matchDesign } from './designQueries';
import { requireNoOtherEditor } from './editLock';
import type { VersionKey } from './params';
import { designs, designVersions, type DesignRow } from './schema';
import { requireValidSpec } from './specValidation';
import { getVersionRow, matchVersion } from './versionQueries';

type SaveInput = SaveVersionRequest & { designId: string };

async function findEarlierSave(context: ServerContext, input: SaveInput): Promise<SaveVersionResponse | undefined> {
  const [earlierSave] = await context.database
    .select({ version: designVersions.version })
    .from(designVersions)
    .where(and(eq(designVersions.designId, input.designId), eq(designVersions.idempotencyKey, input.idempotencyKey)));
  return earlierSave;
}

function requireCurrentBaseVersion({ currentVersion }: DesignRow, baseVersion: number): void {
  if (baseVersion !== currentVersion) {
    const message = `baseVersion must be the current version ${currentVersion}, received ${baseVersion}`;
    throw new ApiError({ code: 'versionConflict', currentVersion }, message);
  }
}

async function insertVersion(
  transaction: ServerContext,
  caller: Caller,
  input: SaveInput,
): Promise<SaveVersionResponse> {
  const { designId, idempotencyKey, baseVersion, spec, note } = input;
  const version = baseVersion + 1;
  const now = transaction.clock.getCurrentTime();
  await transaction.database
    .insert(designVersions)
    .values({ designId, version, idempotencyKey, spec, note: note || null, authorId: caller.userId, createdAt: now });
  await transaction.database
    .update(designs)
    .set({ currentVersion: version, updatedAt: now })
    .where(matchDesign(caller, designId));
  return { version };
}

export function saveVersion(context: ServerContext, caller: Caller, input: SaveInput): Promise<SaveVersionResponse> {
  return runInTransaction(context, async transaction => {
    const design = await getDesignRowForUpdate(transaction, caller, input.designId);
    // A retry must succeed even if the design has been locked or saved since its first request.
    const earlierSave = await findEarlierSave(transaction, input);
    if (earlierSave) {
      return earlierSave;
    }
    await requireNoOtherEditor(transaction, caller, design);
    requireCurrentBaseVersion(design, input.baseVersion);
    await requireValidSpec(transaction, input.spec);
    return insertVersion(transaction, caller, input);
  });
}

/** Keeps an earlier thumbnail, so that the image of a quoted or ordered version cannot change. */
export function saveThumbnail(
  context: ServerContext,
  caller: Caller,
  input: VersionKey & { image: MediaFile },
): Promise<UploadThumbnailResponse> {
  return runInTransaction(context, async transaction => {
    // Without the lock, two concurrent uploads would both find no thumbnail.
    await getDesignRowForUpdate(transaction, caller, input.designId);
    const { thumbnailMediaId: earlierMediaId } = await getVersionRow(transaction, caller, input);
    const thumbnailMediaId = earlierMediaId ?? (await storeMedia(transaction, input.image));
    await transaction.database.update(designVersions).set({ thumbnailMediaId }).where(matchVersion(input));
    return { thumbnailUrl: createImageUrl(transaction, caller.origin, thumbnailMediaId) };
  });
}
