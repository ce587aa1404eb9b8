import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HomeScreen() {
  return (
    <Screen header={<TabHeader title="Designs" />}>
      <EmptyState icon="cube-outline" title="No designs yet. Start your first kitchen." />
    </Screen>
  );
}
