import { useTransition } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { discardCachedQueries } from '../../store/api/discardCachedQueries';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const services = useServices();
  const [isRestarting, startTransition] = useTransition();

  async function restartApp(): Promise<void> {
    // A stored response that caused the crash would cause it again at every launch.
    await discardCachedQueries(services);
    onRestart();
  }

  return (
    <Screen>
      <EmptyState
        icon="hammer-wrench"
        title="Something went wrong"
        message="Your unsaved work is kept as a draft on this device. Restart to pick it up again."
        action={{ label: 'Restart', icon: 'restart', isBusy: isRestarting, onPress: () => startTransition(restartApp) }}
      />
    </Screen>
  );
}
