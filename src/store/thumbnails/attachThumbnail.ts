import type { LocalFile } from '../../services/files';
import type { AppThunk } from '../createAppStore';
import { selectLocalDesign } from '../designs/designSelectors';
import { selectDesignEntries } from '../saveQueue/saveQueueSlice';
import { captureFinished, captureStarted, thumbnailRemoved } from './thumbnailsSlice';

/** Resolves to an image of the working spec, or to null when the scene cannot be drawn. */
export type CaptureThumbnail = () => Promise<LocalFile | null>;

/** Captures a thumbnail for the design's last save, unless that save has one or the scene shows later edits. */
export function attachThumbnail(designId: string, captureThumbnail: CaptureThumbnail): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const design = selectLocalDesign(getState(), designId);
    if (!design || design.hasUnsavedChanges || design.thumbnailUrl) {
      return;
    }
    const lastEntry = selectDesignEntries(getState(), designId).at(-1);
    const id = lastEntry?.id ?? services.createUuid();
    dispatch(captureStarted({ id, designId, version: lastEntry ? undefined : (design.version ?? undefined) }));

    // A version without a thumbnail shows its drawing, so a failed capture needs no message.
    const image = await captureThumbnail().catch(() => null);
    dispatch(image ? captureFinished({ id, image }) : thumbnailRemoved(id));
  };
}
