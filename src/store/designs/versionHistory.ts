import type { DesignSpec, DesignVersion } from '@patiowright/core';
import type { QueueEntry } from '../saveQueue/queueEntry';

export type VersionHistoryItem = DesignVersion & {
  /** Undefined for the first version. */
  previousSpec: DesignSpec | undefined;
  /** The save is still in the queue, so `version` is the number that it is expected to get. */
  isWaiting: boolean;
};

/** `versions` and the result are newest first. */
export function listStoredVersions(versions: DesignVersion[], hasNextPage: boolean): VersionHistoryItem[] {
  const items = versions.map((version, index) => ({
    ...version,
    previousSpec: versions.at(index + 1)?.spec,
    isWaiting: false,
  }));
  // The last version of a page is listed once the next page has delivered the spec to compare it with.
  return hasNextPage ? items.slice(0, -1) : items;
}

/** Numbers `entries` after `newestStored`, and returns them newest first. */
export function listWaitingVersions(
  entries: QueueEntry[],
  newestStored: { version: number; spec: DesignSpec | undefined },
): VersionHistoryItem[] {
  return entries
    .map(({ designId, spec, note, updatedAt }, index) => ({
      designId,
      version: newestStored.version + index + 1,
      spec,
      note,
      authorName: null,
      thumbnailUrl: null,
      createdAt: updatedAt,
      previousSpec: index === 0 ? newestStored.spec : entries[index - 1].spec,
      isWaiting: true,
    }))
    .reverse();
}
