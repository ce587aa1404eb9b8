import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { saveDesign } from '../store/saveQueue/saveThunks';
import { attachThumbnail, type CaptureThumbnail } from '../store/thumbnails/attachThumbnail';
import { useStorageErrorToast } from './useStorageErrorToast';

/** Returns the function that queues the working spec as a new version, and reports whether the device stored it. */
export function useSaveDesign(designId: string): (captureThumbnail?: CaptureThumbnail) => boolean {
  const dispatch = useAppDispatch();
  const showStorageError = useStorageErrorToast();

  return useCallback(
    function queueSave(captureThumbnail?: CaptureThumbnail): boolean {
      const isQueued = dispatch(saveDesign(designId));
      if (!isQueued) {
        showStorageError(() => queueSave(captureThumbnail));
      } else if (captureThumbnail) {
        void dispatch(attachThumbnail(designId, captureThumbnail));
      }
      return isQueued;
    },
    [dispatch, designId, showStorageError],
  );
}
