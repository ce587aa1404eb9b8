import { useWindowDimensions } from 'react-native';
import { DesignErrorState } from '../../components/design/DesignErrorState';
import { SceneLayout } from '../../components/design/SceneLayout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import { useVersionHistory } from '../../hooks/useVersionHistory';
import type { ScreenProps } from '../../navigation/routes';
import { VersionPanel } from './VersionPanel';
import { VersionPreviewSkeleton } from './VersionPreviewSkeleton';
import { VersionScene } from './VersionScene';

const MAX_PANEL_HEIGHT = 400;

export function VersionPreviewScreen({ navigation, route: { params } }: ScreenProps<'VersionPreview'>) {
  const { design, query: designQuery } = useLocalDesign(params.designId);
  const { versions, query: historyQuery } = useVersionHistory(params.designId);
  const maxPanelHeight = Math.min(useWindowDimensions().height / 2, MAX_PANEL_HEIGHT);
  const version = versions.find(candidate => candidate.version === params.version);
  const pendingQuery = design ? historyQuery : designQuery;
  const header = (
    <ScreenHeader
      title={design?.name ?? 'Design'}
      subtitle={`Version ${params.version} · View only`}
      onBack={navigation.goBack}
    />
  );

  if (design && version) {
    return (
      <Screen header={header} background="scene" isFullWidth>
        <SceneLayout scene={<VersionScene spec={version.spec} />} maxPanelHeight={maxPanelHeight}>
          <VersionPanel design={design} version={version} />
        </SceneLayout>
      </Screen>
    );
  }
  if (pendingQuery.error) {
    return (
      <Screen header={header}>
        <DesignErrorState query={pendingQuery} />
      </Screen>
    );
  }
  return (
    <Screen header={header} background="scene" isFullWidth>
      <VersionPreviewSkeleton />
    </Screen>
  );
}
