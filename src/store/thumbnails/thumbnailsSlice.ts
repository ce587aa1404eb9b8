import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalFile } from '../../services/files';
import { entryDropped, entryStored } from '../saveQueue/saveQueueSlice';

/** It is uploaded once the capture has delivered `image` and the queue has delivered `version`, in either order. */
type PendingThumbnail = { designId: string; version?: number; image?: LocalFile; isUploading?: boolean };

/** By id, which for a queued save is the id of its entry. The images are temporary files, so nothing is persisted. */
const INITIAL_STATE: Record<string, PendingThumbnail> = {};

export const thumbnailsSlice = createSlice({
  name: 'thumbnails',
  initialState: INITIAL_STATE,
  reducers: {
    captureStarted: (state, { payload: { id, ...thumbnail } }: PayloadAction<PendingThumbnail & { id: string }>) => {
      state[id] = thumbnail;
    },
    captureFinished: (state, { payload: { id, image } }: PayloadAction<{ id: string; image: LocalFile }>) => {
      if (id in state) {
        state[id].image = image;
      }
    },
    uploadStarted: (state, { payload: id }: PayloadAction<string>) => {
      state[id].isUploading = true;
    },
    thumbnailRemoved: (state, { payload: id }: PayloadAction<string>) => {
      delete state[id];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entryStored, (state, { payload: { entry, version } }) => {
        if (entry.id in state) {
          state[entry.id].version = version;
        }
      })
      .addCase(entryDropped, (state, { payload: entry }) => {
        delete state[entry.id];
      }),
  selectors: {
    selectPendingThumbnails: state => state,
    selectHasPendingUpload: (state, designId: string) =>
      Object.values(state).some(thumbnail => thumbnail.designId === designId && thumbnail.image !== undefined),
  },
});

export const { captureStarted, captureFinished, uploadStarted, thumbnailRemoved } = thumbnailsSlice.actions;
export const { selectPendingThumbnails, selectHasPendingUpload } = thumbnailsSlice.selectors;
