import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalDesign } from '../../store/designs/localDesign';

/** The server renders the PDF from a saved version, so an export requires that version to match the screen. */
export function useExportDrawings(designId: string, design: LocalDesign | undefined): () => void {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saveDesign = useSaveDesign(designId);
  const { showToast } = useToast();

  return () => {
    if (!isOnline) {
      showToast({ message: 'Exporting needs a connection.' });
    } else if (design?.hasUnsavedChanges) {
      showToast({
        message: 'Save your changes to export them.',
        action: { label: 'Save', onPress: () => saveDesign() },
      });
    } else if (design?.saveStatus === 'saved' && design.version !== null) {
      navigation.navigate('Document', { source: { type: 'versionDrawings', designId, version: design.version } });
    } else {
      showToast({ message: 'Your last save is still syncing. Try again in a moment.' });
    }
  };
}
