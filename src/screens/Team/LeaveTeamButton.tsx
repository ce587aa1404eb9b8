import { isLastAdmin, type TeamDetails } from '@patiowright/core';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { RemoveMemberDialog } from './RemoveMemberDialog';

export function LeaveTeamButton({ team }: { team: TeamDetails }) {
  const { user } = useMe();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestLeave(): void {
    if (isLastAdmin(team.members, user.id)) {
      showToast({ message: getErrorMessage({ code: 'lastAdmin' }), tone: 'warning' });
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <Card>
      <ListRow title="Leave team" icon="exit-to-app" color="error" trailingIcon={null} onPress={requestLeave} />
      {isConfirming && (
        <RemoveMemberDialog
          userId={user.id}
          title="Leave this team?"
          message={`You’ll lose access to the clients, designs and orders of “${team.name}”, including changes you haven’t synced.`}
          confirmLabel="Leave"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
