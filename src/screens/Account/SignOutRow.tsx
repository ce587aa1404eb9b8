import { formatCount } from '@patiowright/core';
import { useState, useTransition } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { countUnsyncedDesigns } from '../../store/saveQueue/countUnsyncedDesigns';
import { signOut } from '../../store/session/signOut';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const { user } = useMe();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const [isSigningOut, startTransition] = useTransition();
  const startSignOut = () => startTransition(() => dispatch(signOut()));

  function requestSignOut(): void {
    const designCount = dispatch(countUnsyncedDesigns(user));
    if (designCount > 0) {
      setUnsyncedCount(designCount);
    } else {
      startSignOut();
    }
  }

  return (
    <>
      <ListRow
        title="Sign out"
        icon="logout"
        trailing={isSigningOut && <Spinner />}
        trailingIcon={null}
        isDisabled={isSigningOut}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        isOpen={unsyncedCount > 0}
        isBusy={isSigningOut}
        title="Sign out before syncing?"
        message={`Changes to ${formatCount(unsyncedCount, 'design')} are only on this phone. They’ll stay here until you sign in on it again.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={startSignOut}
        onCancel={() => setUnsyncedCount(0)}
      />
    </>
  );
}
