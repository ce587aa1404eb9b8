import { useState, useTransition } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { describeUnsyncedWork } from '../../store/saveQueue/unsyncedWork';
import { signOut } from '../../store/session/signOut';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const { user } = useMe();
  const [unsyncedWork, setUnsyncedWork] = useState<string | null>(null);
  const [isSigningOut, startTransition] = useTransition();
  const startSignOut = () => startTransition(() => dispatch(signOut()));

  function requestSignOut(): void {
    const description = dispatch(describeUnsyncedWork(user));
    if (description) {
      setUnsyncedWork(description);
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
        isOpen={unsyncedWork !== null}
        isBusy={isSigningOut}
        title="Sign out before syncing?"
        message={`Changes to ${unsyncedWork} are only on this device. They’re kept for the next time you sign in here.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={startSignOut}
        onCancel={() => setUnsyncedWork(null)}
      />
    </>
  );
}
