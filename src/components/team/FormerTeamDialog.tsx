import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { readFormerTeam, removeFormerTeam } from '../../store/membership/formerTeams';
import { ConfirmDialog } from '../ConfirmDialog';

/** Explains why the app has switched teams by itself. */
export function FormerTeamDialog() {
  const dispatch = useAppDispatch();
  const { team } = useMe();
  const [formerTeam, setFormerTeam] = useState(() => dispatch(readFormerTeam()));
  if (!formerTeam) {
    return null;
  }

  const closeDialog = () => {
    dispatch(removeFormerTeam(formerTeam.id));
    setFormerTeam(undefined);
  };

  return (
    <ConfirmDialog
      isOpen
      title="You’re no longer on that team"
      message={`Clients and designs stay with “${formerTeam.name}”, and an admin there can invite you back. You’re now working in “${team.name}”.`}
      confirmLabel="OK"
      cancelLabel={null}
      onConfirm={closeDialog}
      onCancel={closeDialog}
    />
  );
}
