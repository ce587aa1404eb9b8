import type { AppThunk } from '../createAppStore';
import { selectLoadedDesign } from '../designs/designSelectors';
import type { CaptureThumbnail } from './attachThumbnail';
import { previewCaptured, selectDraftPreview } from './draftPreviewSlice';

/** Captures a picture of a working spec that is not yet a version on the server, and so has no thumbnail. */
export function captureDraftPreview(designId: string, captureThumbnail?: CaptureThumbnail): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { spec, saveStatus } = selectLoadedDesign(getState(), designId);
    if (saveStatus === 'saved' || selectDraftPreview(getState(), spec)) {
      return;
    }
    // Without a picture the design shows its drawing, so a failed capture needs no message.
    const image = await captureThumbnail?.().catch(() => null);
    if (image) {
      dispatch(previewCaptured({ spec, image }));
    }
  };
}
