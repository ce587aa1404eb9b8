import { useState } from 'react';
import type { SavePrompt } from '../components/design/SaveFirstDialog';
import { selectLocalDesign } from '../store/designs/designSelectors';
import { useAppStore } from '../store/hooks';
import { waitForSave } from '../store/saveQueue/waitForSave';
import { selectDraftPreview } from '../store/thumbnails/draftPreviewSlice';
import { useSaveDesign } from './useSaveDesign';
import { useToast } from './useToast';

type SavedVersion = {
  /** The props of a SaveFirstDialog, while one has to be shown. */
  savePrompt: SavePrompt | null;
  /** Resolves to the server's version of the working design, or to null if the user declines or the save fails. */
  requestSavedVersion: () => Promise<number | null>;
};

export function useSavedVersion(designId: string): SavedVersion {
  const store = useAppStore();
  const saveDesign = useSaveDesign(designId);
  const { showToast } = useToast();
  const [savePrompt, setSavePrompt] = useState<SavePrompt | null>(null);
  const getDesign = () => selectLocalDesign(store.getState(), designId);

  async function offerToSaveChanges(): Promise<void> {
    const design = getDesign();
    if (!design?.hasUnsavedChanges) {
      return;
    }
    const shouldSave = await new Promise<boolean>(resolve => setSavePrompt({ onAnswer: resolve }));
    setSavePrompt(null);
    if (shouldSave) {
      saveDesign(async () => selectDraftPreview(store.getState(), design.spec));
    }
  }

  async function requestSavedVersion(): Promise<number | null> {
    await offerToSaveChanges();
    await waitForSave(store, designId);
    const design = getDesign();
    if (design?.saveStatus === 'waiting') {
      showToast({ message: 'Your last save is still syncing. Try again in a moment.', tone: 'warning' });
    }
    return design?.saveStatus === 'saved' ? design.version : null;
  }

  return { savePrompt, requestSavedVersion };
}
