import { SaveFirstDialog } from '../../components/design/SaveFirstDialog';
import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedVersion } from '../../hooks/useSavedVersion';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ExportButton({ designId }: { designId: string }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { savePrompt, requestSavedVersion } = useSavedVersion(designId);

  async function exportDrawings(): Promise<void> {
    if (!isOnline) {
      showToast({ message: 'Exporting needs a connection.' });
      return;
    }
    const version = await requestSavedVersion();
    if (version !== null && navigation.isFocused()) {
      navigation.navigate('Document', { source: { type: 'versionDrawings', designId, version } });
    }
  }

  return (
    <>
      <IconButton icon="export-variant" label="Export PDF" onPress={exportDrawings} />
      {savePrompt && <SaveFirstDialog {...savePrompt} />}
    </>
  );
}
