import { ActionSheet, type MenuAction } from '../../../components/ActionSheet';
import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';
import type { WorkspaceProps } from '../useWorkspace';

export function ViewMenu({ workspace }: WorkspaceProps) {
  const { viewRef, isPanelCollapsed, setIsPanelCollapsed, closeSheet } = workspace;
  const canCollapsePanel = !useIsLandscapeWindow();
  const cameraActions: MenuAction[] = [
    { label: 'Reset view', icon: 'cube-outline', onPress: () => viewRef.current?.resetView() },
    { label: 'Front view', icon: 'countertop-outline', onPress: () => viewRef.current?.showFrontView() },
    { label: 'Top view', icon: 'floor-plan', onPress: () => viewRef.current?.showTopView() },
  ];
  const panelAction: MenuAction = isPanelCollapsed
    ? { label: 'Show the drawing', icon: 'arrow-collapse', onPress: () => setIsPanelCollapsed(false) }
    : { label: 'Enlarge the 3D view', icon: 'arrow-expand', onPress: () => setIsPanelCollapsed(true) };
  const actions = canCollapsePanel ? [...cameraActions, panelAction] : cameraActions;
  return <ActionSheet isOpen title="Views" actions={actions} onClose={closeSheet} />;
}
