import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api/api';
import { connectionSlice } from './connection/connectionSlice';
import { designCacheSlice } from './designs/designCacheSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { editLockSlice } from './editLock/editLockSlice';
import { saveNoticeSlice } from './saveQueue/saveNoticeSlice';
import { saveQueueSlice } from './saveQueue/saveQueueSlice';
import { thumbnailsSlice } from './thumbnails/thumbnailsSlice';
import { workingDesignSlice } from './workingDesign/workingDesignSlice';

export const rootReducer = combineSlices(
  api,
  connectionSlice,
  designCacheSlice,
  draftsSlice,
  editLockSlice,
  saveNoticeSlice,
  saveQueueSlice,
  thumbnailsSlice,
  workingDesignSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
