import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';

type UnsavedChangesGuardProps = { hasChanges: boolean };

/** Asks before any navigation removes the screen that renders it. */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  const resumeNavigation = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return <DiscardChangesDialog isOpen onDiscard={resumeNavigation} onCancel={() => setBlockedAction(null)} />;
}
