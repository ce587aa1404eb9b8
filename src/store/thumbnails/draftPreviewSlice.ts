import type { DesignSpec } from '@patiowright/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { LocalFile } from '../../services/files';

type DraftPreview = { spec: DesignSpec; image: LocalFile };

const INITIAL_STATE: { latestPreview: DraftPreview | null } = { latestPreview: null };

/** A picture of the working spec, for a screen that shows and saves the design but has no 3D view to capture. */
export const draftPreviewSlice = createSlice({
  name: 'draftPreview',
  initialState: INITIAL_STATE,
  reducers: {
    previewCaptured: (_state, { payload }: PayloadAction<DraftPreview>) => ({ latestPreview: payload }),
  },
  selectors: {
    selectDraftPreview: ({ latestPreview }, spec: DesignSpec) =>
      latestPreview && isEqual(latestPreview.spec, spec) ? latestPreview.image : null,
  },
});

export const { previewCaptured } = draftPreviewSlice.actions;
export const { selectDraftPreview } = draftPreviewSlice.selectors;
