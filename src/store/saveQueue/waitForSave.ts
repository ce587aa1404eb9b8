import { selectUnsyncedClient } from '../clients/localClient';
import { selectIsOnline } from '../connection/connectionSlice';
import type { AppStore } from '../createAppStore';
import { selectLocalDesign } from '../designs/designSelectors';
import type { RootState } from '../rootReducer';
import { selectHasPendingUpload } from '../thumbnails/thumbnailsSlice';
import { waitUntil } from '../waitUntil';

/** The thumbnail counts as part of a save, so that a quote's first PDF has it. */
function selectIsSaveInFlight(state: RootState, designId: string): boolean {
  const saveStatus = selectLocalDesign(state, designId)?.saveStatus;
  const isUploading = saveStatus === 'saved' && selectIsOnline(state) && selectHasPendingUpload(state, designId);
  return saveStatus === 'saving' || isUploading;
}

/** Resolves once the design's queued saves are stored, rejected or postponed. */
export function waitForSave(store: AppStore, designId: string): Promise<void> {
  return waitUntil(store, state => !selectIsSaveInFlight(state, designId));
}

/** Resolves once the client is stored, rejected or postponed. */
export function waitForClientSave(store: AppStore, clientId: string): Promise<void> {
  return waitUntil(store, state => selectUnsyncedClient(state, clientId)?.saveStatus !== 'saving');
}
