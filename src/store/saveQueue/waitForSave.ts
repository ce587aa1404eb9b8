import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore } from '../createAppStore';
import { selectLocalDesign } from '../designs/designSelectors';
import { observeState } from '../observeState';
import type { RootState } from '../rootReducer';
import { selectHasPendingUpload } from '../thumbnails/thumbnailsSlice';

/** The thumbnail counts as part of a save, because the server renders a quote's PDF only once. */
function selectIsSaveInFlight(state: RootState, designId: string): boolean {
  const saveStatus = selectLocalDesign(state, designId)?.saveStatus;
  const isUploading = saveStatus === 'saved' && selectIsOnline(state) && selectHasPendingUpload(state, designId);
  return saveStatus === 'saving' || isUploading;
}

/** Resolves once the design's queued saves are stored, rejected or postponed. */
export async function waitForSave(store: AppStore, designId: string): Promise<void> {
  const selectIsInFlight = (state: RootState) => selectIsSaveInFlight(state, designId);
  if (!selectIsInFlight(store.getState())) {
    return;
  }
  await new Promise<void>(resolve => {
    const stopObserving = observeState(store, selectIsInFlight, () => {
      stopObserving();
      resolve();
    });
  });
}
