import { Button } from '../../components/Button';
import { SHORT_STATUS_LABELS, STATUS_LABELS } from '../../components/design/saveStatus';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/ServicesContext';
import { selectConflictingVersion, selectLoadedDesign } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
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
  const subtitle = useAppSelector(state => selectSubtitle(state, designId, { isReadOnly, isNarrow }));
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

function selectSubtitle(
  state: RootState,
  designId: string,
  { isReadOnly, isNarrow }: { isReadOnly: boolean; isNarrow: boolean },
): string {
  const design = selectLoadedDesign(state, designId);
  const statusLabels = isNarrow ? SHORT_STATUS_LABELS : STATUS_LABELS;
  const status = isReadOnly ? 'View only' : statusLabels[design.saveStatus];
  if (design.version === null || selectConflictingVersion(state, designId) !== null) {
    return status;
  }
  return `${isNarrow ? 'v' : 'Version '}${design.version} · ${status}`;
}
