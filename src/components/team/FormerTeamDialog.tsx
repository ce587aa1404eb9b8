import { useState, type ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { readFormerTeam, removeFormerTeam } from '../../store/membership/formerTeams';
import { Banner } from '../Banner';
import { ConfirmDialog } from '../ConfirmDialog';

/** Explains why the app has switched teams by itself. `nextPrompt` waits until the dialog is closed. */
export function FormerTeamDialog({ nextPrompt }: { nextPrompt: ReactNode }) {
  const dispatch = useAppDispatch();
  const { team } = useMe();
  const [formerTeam, setFormerTeam] = useState(() => dispatch(readFormerTeam()));
  if (!formerTeam) {
    return nextPrompt;
  }

  const closeDialog = () => {
    dispatch(removeFormerTeam(formerTeam.id));
    setFormerTeam(undefined);
  };

  return (
    <ConfirmDialog
      isOpen
      title="Your team has changed"
      message={`You’re no longer a member of “${formerTeam.name}”, which keeps its clients and designs. You’re now working in “${team.name}”.`}
      confirmLabel="OK"
      cancelLabel={null}
      onConfirm={closeDialog}
      onCancel={closeDialog}
    >
      {formerTeam.hasUnsyncedWork && (
        <Banner message="Your unsynced changes stay on this device, and sync if you’re invited back." />
      )}
    </ConfirmDialog>
  );
}
