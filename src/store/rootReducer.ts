import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api/api';
import { pendingClientsSlice } from './clients/pendingClientsSlice';
import { connectionSlice } from './connection/connectionSlice';
import { designCacheSlice } from './designs/designCacheSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { editLockSlice } from './editLock/editLockSlice';
import { membershipSlice } from './membership/membershipSlice';
import { clientViewSlice } from './quoteSettings/clientViewSlice';
import { quoteSettingsSlice } from './quoteSettings/quoteSettingsSlice';
import { saveNoticeSlice } from './saveQueue/saveNoticeSlice';
import { saveQueueSlice } from './saveQueue/saveQueueSlice';
import { draftPreviewSlice } from './thumbnails/draftPreviewSlice';
import { thumbnailsSlice } from './thumbnails/thumbnailsSlice';
import { workingDesignSlice } from './workingDesign/workingDesignSlice';

export const rootReducer = combineSlices(
  api,
  clientViewSlice,
  connectionSlice,
  designCacheSlice,
  draftPreviewSlice,
  draftsSlice,
  editLockSlice,
  membershipSlice,
  pendingClientsSlice,
  quoteSettingsSlice,
  saveNoticeSlice,
  saveQueueSlice,
  thumbnailsSlice,
  workingDesignSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
