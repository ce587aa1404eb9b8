import { useState } from 'react';
import { useListReceivedInvitationsQuery } from '../../store/api/accountApi';
import { InvitationSheet } from './InvitationSheet';

/** Opens each pending invitation once per launch. One that the user closes stays listed in Account. */
export function InvitationPrompt() {
  const { data: invitations } = useListReceivedInvitationsQuery();
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const invitation = invitations?.items.find(({ id }) => !closedIds.includes(id));
  if (!invitation) {
    return null;
  }
  return (
    <InvitationSheet
      key={invitation.id}
      invitation={invitation}
      onClose={() => setClosedIds([...closedIds, invitation.id])}
    />
  );
}
