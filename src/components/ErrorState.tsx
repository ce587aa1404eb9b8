import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title?: string;
  message: string;
  isOffline?: boolean;
  isRetrying?: boolean;
  isInline?: boolean;
  secondaryAction?: ButtonProps;
  onRetry: () => void;
};

const OFFLINE_APPEARANCE = { title: 'You’re offline', icon: 'cloud-off-outline', tone: 'warning' } as const;
const FAILURE_APPEARANCE = { title: 'Something went wrong', icon: 'alert-circle-outline', tone: 'error' } as const;

export function ErrorState({ title, isOffline, isRetrying, onRetry, ...stateProps }: ErrorStateProps) {
  const appearance = isOffline ? OFFLINE_APPEARANCE : FAILURE_APPEARANCE;
  return (
    <EmptyState
      {...appearance}
      {...stateProps}
      title={title ?? appearance.title}
      action={{ label: 'Retry', icon: 'refresh', isBusy: isRetrying, onPress: onRetry }}
    />
  );
}
