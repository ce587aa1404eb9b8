import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import { VersionList } from './VersionList';

export function VersionsScreen({ navigation, route }: ScreenProps<'Versions'>) {
  const { designId } = route.params;
  const { design, query } = useLocalDesign(designId);
  return (
    <Screen isFullWidth header={<ScreenHeader title="Versions" subtitle={design?.name} onBack={navigation.goBack} />}>
      <VersionList designId={designId} design={design} designQuery={query} />
    </Screen>
  );
}
