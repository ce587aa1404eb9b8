import type { Design } from '@patiowright/core';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { entryStored } from '../saveQueue/saveQueueSlice';

/** The newest copy of each design that any response has delivered, by id. */
export type DesignCacheState = Record<string, Design>;

type UploadedThumbnail = { designId: string; version: number; thumbnailUrl: string };

const INITIAL_STATE: DesignCacheState = {};

export const designCacheSlice = createSlice({
  name: 'designCache',
  initialState: INITIAL_STATE,
  reducers: {
    designsReceived: (state, { payload: designs }: PayloadAction<Design[]>) => {
      const cachedDesigns = current(state);
      for (const design of designs) {
        state[design.id] = mergeDesign(cachedDesigns[design.id], design);
      }
    },
    designsEvicted: (state, { payload: designIds }: PayloadAction<string[]>) => {
      designIds.forEach(designId => delete state[designId]);
    },
    thumbnailUploaded: (state, { payload }: PayloadAction<UploadedThumbnail>) => {
      if (state[payload.designId]?.currentVersion === payload.version) {
        state[payload.designId].thumbnailUrl = payload.thumbnailUrl;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(entryStored, (state, { payload: { design } }) => {
      state[design.id] = mergeDesign(current(state)[design.id], design);
    }),
  selectors: {
    selectDesignCache: state => state,
    selectCachedDesign: (state, designId: string): Design | undefined => state[designId],
  },
});

/** Responses can arrive out of order, so an older copy is ignored. Unchanged data keeps its identity. */
function mergeDesign(cached: Design | undefined, received: Design): Design {
  if (!cached || received.currentVersion > cached.currentVersion) {
    return received;
  }
  const isOutdated = received.currentVersion < cached.currentVersion || received.updatedAt < cached.updatedAt;
  // Uploading a thumbnail does not change `updatedAt`, so a copy from before the upload looks current.
  const merged = { ...received, spec: cached.spec, thumbnailUrl: received.thumbnailUrl ?? cached.thumbnailUrl };
  return isOutdated || isEqual(cached, merged) ? cached : merged;
}

export const { designsReceived, designsEvicted, thumbnailUploaded } = designCacheSlice.actions;
export const { selectDesignCache, selectCachedDesign } = designCacheSlice.selectors;
