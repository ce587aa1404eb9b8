import { versionsApi, type ThumbnailUpload } from '../api/versionsApi';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore, AppThunk } from '../createAppStore';
import { thumbnailUploaded } from '../designs/designCacheSlice';
import type { RootState } from '../rootReducer';
import { selectPendingThumbnails, thumbnailRemoved, uploadStarted } from './thumbnailsSlice';

type ReadyUpload = ThumbnailUpload & { id: string };

function listReadyUploads(state: RootState): ReadyUpload[] {
  return Object.entries(selectPendingThumbnails(state)).flatMap(([id, { designId, version, image, isUploading }]) =>
    version && image && !isUploading ? { id, designId, version, image } : [],
  );
}

/** A failed upload is not repeated: the Designer captures a missing thumbnail when the design is next opened. */
function uploadThumbnail({ id, ...upload }: ReadyUpload): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data } = await dispatch(versionsApi.endpoints.uploadThumbnail.initiate(upload, { track: false }));
    if (data) {
      dispatch(thumbnailUploaded({ designId: upload.designId, version: upload.version, ...data }));
    }
    dispatch(thumbnailRemoved(id));
  };
}

/** Uploads each captured thumbnail once its version is stored, independently of the save queue. */
export function startThumbnailUploads(store: AppStore): () => void {
  return store.subscribe(() => {
    const upload = selectIsOnline(store.getState()) ? listReadyUploads(store.getState()).at(0) : undefined;
    if (upload) {
      store.dispatch(uploadStarted(upload.id));
      void store.dispatch(uploadThumbnail(upload));
    }
  });
}
