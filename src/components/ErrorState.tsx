import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  message: string;
  isOffline?: boolean;
  isRetrying?: boolean;
  isInline?: boolean;
  onRetry: () => void;
};

const OFFLINE_APPEARANCE = { title: 'You’re offline', icon: 'cloud-off-outline', tone: 'warning' } as const;
const FAILURE_APPEARANCE = { title: 'Something went wrong', icon: 'alert-circle-outline', tone: 'error' } as const;

export function ErrorState({ isOffline, isRetrying, onRetry, ...stateProps }: ErrorStateProps) {
  const appearance = isOffline ? OFFLINE_APPEARANCE : FAILURE_APPEARANCE;
  return (
    <EmptyState
      {...appearance}
      {...stateProps}
      action={{ label: 'Retry', icon: 'refresh', isBusy: isRetrying, onPress: onRetry }}
    />
  );
}
