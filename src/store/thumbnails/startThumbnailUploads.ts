import { versionsApi, type ThumbnailUpload } from '../api/versionsApi';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore, AppThunk } from '../createAppStore';
import { thumbnailUploaded } from '../designs/designCacheSlice';
import type { RootState } from '../rootReducer';
import { selectPendingThumbnails, thumbnailRemoved } from './thumbnailsSlice';

function listReadyUploads(state: RootState): (ThumbnailUpload & { id: string })[] {
  return Object.entries(selectPendingThumbnails(state)).flatMap(([id, { designId, version, image }]) =>
    version && image ? { id, designId, version, image } : [],
  );
}

/** A failed upload is not repeated: the Designer captures a missing thumbnail when the design is next opened. */
function uploadThumbnail(upload: ThumbnailUpload): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data } = await dispatch(versionsApi.endpoints.uploadThumbnail.initiate(upload, { track: false }));
    if (data) {
      dispatch(thumbnailUploaded({ designId: upload.designId, version: upload.version, ...data }));
    }
  };
}

/** Uploads each captured thumbnail once its version is stored, independently of the save queue. */
export function startThumbnailUploads(store: AppStore): () => void {
  return store.subscribe(() => {
    const upload = selectIsOnline(store.getState()) ? listReadyUploads(store.getState()).at(0) : undefined;
    if (upload) {
      store.dispatch(thumbnailRemoved(upload.id));
      void store.dispatch(uploadThumbnail(upload));
    }
  });
}
