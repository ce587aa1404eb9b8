import type { Action } from './action';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

type PermissionDeniedStateProps = {
  icon: IconName;
  title: string;
  /** Why the app asks for the permission. */
  message: string;
  /** A way to continue without the permission. */
  alternative?: Action;
  isInline?: boolean;
  onOpenSettings: () => void;
};

export function PermissionDeniedState({ alternative, onOpenSettings, ...stateProps }: PermissionDeniedStateProps) {
  return (
    <EmptyState
      {...stateProps}
      action={{ label: 'Open Settings', onPress: onOpenSettings }}
      secondaryAction={alternative}
    />
  );
}
