import { ListSkeleton } from '../../components/ListSkeleton';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import { useVersionHistory } from '../../hooks/useVersionHistory';
import type { ScreenProps } from '../../navigation/routes';
import { VersionPanel } from './VersionPanel';
import { VersionScene } from './VersionScene';

export function VersionPreviewScreen({ navigation, route: { params } }: ScreenProps<'VersionPreview'>) {
  const { design, query: designQuery } = useLocalDesign(params.designId);
  const { versions, query: historyQuery } = useVersionHistory(params.designId);
  const version = versions.find(candidate => candidate.version === params.version);
  const header = (
    <ScreenHeader title={design?.name} subtitle={`Version ${params.version} · View only`} onBack={navigation.goBack} />
  );

  if (!design || !version) {
    const pendingQuery = design ? historyQuery : designQuery;
    return (
      <Screen header={header}>
        {pendingQuery.error ? <RequestErrorState query={pendingQuery} /> : <ListSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen header={header} background="scene" isFullWidth>
      <VersionScene spec={version.spec} />
      <VersionPanel design={design} version={version} />
    </Screen>
  );
}
