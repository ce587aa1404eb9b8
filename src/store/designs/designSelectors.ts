import type { DesignSpec } from '@patiowright/core';
import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectMe } from '../api/meApi';
import { selectIsOnline } from '../connection/connectionSlice';
import { selectDraft, selectDraftsByDesignId } from '../drafts/draftsSlice';
import { selectPendingEdits } from '../quoteSettings/quoteSettingsSlice';
import type { RootState } from '../rootReducer';
import { selectDesignEntries, selectEntriesByDesignId, selectSendFailures } from '../saveQueue/saveQueueSlice';
import { selectCachedDesign, selectDesignCache } from './designCacheSlice';
import { UNCREATED_VERSION } from './designSnapshot';
import { buildLocalDesign, type LocalDesign } from './localDesign';

const selectDesignSources = createSelector(
  [
    selectDraftsByDesignId,
    selectEntriesByDesignId,
    selectDesignCache,
    selectSendFailures,
    selectIsOnline,
    (state: RootState) => selectMe(state)?.team.quoteDefaults,
    selectPendingEdits,
  ],
  (drafts, entriesByDesignId, cache, failures, isOnline, quoteDefaults, pendingEdits) => ({
    unsyncedIds: [...Object.keys(drafts), ...entriesByDesignId.keys(), ...Object.keys(pendingEdits)],
    findDesign: (designId: string) => {
      const entries = entriesByDesignId.get(designId) ?? [];
      const hasClientFailed = entries.some(({ client }) => client && client.id in failures);
      return buildLocalDesign(designId, {
        draft: drafts[designId],
        entries,
        cachedDesign: cache[designId],
        isQueueBlocked: !isOnline || designId in failures || hasClientFailed,
        quoteDefaults,
        settingsPatch: pendingEdits[designId]?.patch,
      });
    },
  }),
);

export const selectLocalDesign = createSelector(
  [selectDesignSources, (_state: RootState, designId: string) => designId],
  ({ findDesign }, designId) => findDesign(designId),
);

function listNewestFirst(
  designIds: string[],
  findDesign: (designId: string) => LocalDesign | undefined,
): LocalDesign[] {
  return [...new Set(designIds)]
    .flatMap(designId => findDesign(designId) ?? [])
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

/** Every design that the phone knows. */
export const selectLocalDesigns = createSelector(
  [selectDesignSources, selectDesignCache],
  ({ unsyncedIds, findDesign }, cache) => listNewestFirst([...unsyncedIds, ...Object.keys(cache)], findDesign),
);

/** The designs with a draft, a queued save or a pending edit of their quote settings. */
export const selectUnsyncedDesigns = createSelector([selectDesignSources], ({ unsyncedIds, findDesign }) =>
  listNewestFirst(unsyncedIds, findDesign),
);

/** The thumbnail of any cached design whose spec equals `spec`. */
export const selectSpecThumbnailUrl = createSelector(
  [selectDesignCache, (_state: RootState, spec: DesignSpec) => spec],
  (cache, spec) =>
    Object.values(cache).find(design => design?.thumbnailUrl && isEqual(design.spec, spec))?.thumbnailUrl ?? null,
);

export function selectIsDesignLoaded(state: RootState, designId: string): boolean {
  return selectLocalDesign(state, designId) !== undefined;
}

export function selectLoadedDesign(state: RootState, designId: string): LocalDesign {
  const design = selectLocalDesign(state, designId);
  if (!design) {
    throw new Error(`Design is not loaded: designId=${designId}`);
  }
  return design;
}

export function selectWorkingSpec(state: RootState, designId: string): DesignSpec {
  return selectLoadedDesign(state, designId).spec;
}

/** Returns the server's version from which the working spec descends, or undefined for an unknown design. */
export function selectBaseVersion(state: RootState, designId: string): number | undefined {
  const snapshot = selectDesignEntries(state, designId).at(0) ?? selectDraft(state, designId);
  return snapshot?.baseVersion ?? selectCachedDesign(state, designId)?.currentVersion;
}

/** True for a design that was created on this phone and has not reached the server. */
export function selectIsLocalOnly(state: RootState, designId: string): boolean {
  return !selectCachedDesign(state, designId) && selectBaseVersion(state, designId) === UNCREATED_VERSION;
}

/** Whether the server has the design, as far as this phone knows. The cache can lack a design that has a draft. */
export function selectIsOnServer(state: RootState, designId: string): boolean {
  return !selectIsLocalOnly(state, designId) && selectDraft(state, designId)?.saveError?.code !== 'designDeleted';
}

/** Returns the version that someone else has saved since the design's draft began, if any. */
export function selectConflictingVersion(state: RootState, designId: string): number | null {
  const draft = selectDraft(state, designId);
  const cachedDesign = selectCachedDesign(state, designId);
  // While an entry is queued, the newer version can be that entry, stored by a request whose reply was lost.
  if (!draft || !cachedDesign || selectDesignEntries(state, designId).length > 0) {
    return null;
  }
  return cachedDesign.currentVersion > draft.baseVersion ? cachedDesign.currentVersion : null;
}
