import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  return (
    <Screen>
      <EmptyState
        icon="hammer-wrench"
        title="Something went wrong"
        message="Your unsaved work is kept as a draft on this phone. Restart to pick it up again."
        action={{ label: 'Restart', icon: 'restart', onPress: onRestart }}
      />
    </Screen>
  );
}
