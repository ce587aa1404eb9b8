import { Button } from '../../components/Button';
import { SHORT_STATUS_LABELS, STATUS_LABELS } from '../../components/design/saveStatus';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { selectLoadedDesign } from '../../store/designs/designSelectors';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';
import { useDesignField } from './useDesignField';
import type { ControlsProps } from './useWorkspaceControls';

export function DesignerHeader({ controls: { editor, viewRef, proposedSpec } }: ControlsProps) {
  const { designId, isReadOnly } = editor;
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowWindow();
  const name = useDesignField(designId, 'name');
  const saveStatus = useDesignField(designId, 'saveStatus');
  const hasUnsavedChanges = useDesignField(designId, 'hasUnsavedChanges');
  const subtitle = useAppSelector(state =>
    formatSubtitle(selectLoadedDesign(state, designId), { isReadOnly, isNarrow }),
  );
  const saveDesign = useSaveDesign(designId);

  const saveWithThumbnail = () => {
    if (saveDesign(viewRef.current?.captureThumbnail)) {
      haptics.playSuccess();
    }
  };

  return (
    <ScreenHeader
      title={name}
      subtitle={proposedSpec ? 'Previewing changes' : subtitle}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon="history" label="Versions" onPress={() => navigation.navigate('Versions', { designId })} />
          {!isReadOnly && !proposedSpec && (
            <Button
              label="Save"
              isCompact
              isBusy={saveStatus === 'saving'}
              isDisabled={!hasUnsavedChanges}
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
  const statusLabels = isNarrow ? SHORT_STATUS_LABELS : STATUS_LABELS;
  const status = isReadOnly ? 'View only' : statusLabels[design.saveStatus];
  if (design.version === null) {
    return status;
  }
  return `${isNarrow ? 'v' : 'Version '}${design.version} · ${status}`;
}
