import { Button } from '../../components/Button';
import { formatSaveStatus } from '../../components/design/saveStatus';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { selectLoadedDesign } from '../../store/designs/designSelectors';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';
import type { WorkspaceProps } from './useWorkspace';

export function DesignerHeader({ workspace: { editor, viewRef, proposedSpec } }: WorkspaceProps) {
  const { designId, isReadOnly } = editor;
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowWindow();
  const design = useAppSelector(state => selectLoadedDesign(state, designId));
  const saveDesign = useSaveDesign(designId);

  const saveWithThumbnail = () => {
    if (saveDesign(viewRef.current?.captureThumbnail)) {
      haptics.playSuccess();
    }
  };

  return (
    <ScreenHeader
      title={design.name}
      subtitle={proposedSpec ? 'Previewing changes' : formatSubtitle(design, { isReadOnly, isNarrow })}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon="history" label="Versions" onPress={() => navigation.navigate('Versions', { designId })} />
          {!isReadOnly && !proposedSpec && (
            <Button
              label="Save"
              isCompact
              isBusy={design.saveStatus === 'saving'}
              isDisabled={!design.hasUnsavedChanges}
              onPress={saveWithThumbnail}
            />
          )}
        </>
      }
    />
  );
}

function formatSubtitle(
  design: LocalDesign,
  { isReadOnly, isNarrow }: { isReadOnly: boolean; isNarrow: boolean },
): string {
  const saveStatus = design.saveStatus === 'saved' ? 'Saved' : formatSaveStatus(design);
  const status = isReadOnly ? 'View only' : saveStatus;
  if (design.version === null) {
    return status;
  }
  return `${isNarrow ? 'v' : 'Version '}${design.version} · ${status}`;
}
