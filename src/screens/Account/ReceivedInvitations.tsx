import type { ReceivedInvitation } from '@patiowright/core';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { InvitationSheet } from '../../components/team/InvitationSheet';
import { useListReceivedInvitationsQuery } from '../../store/api/accountApi';

export function ReceivedInvitations() {
  const { data: invitations } = useListReceivedInvitationsQuery();
  const [openInvitation, setOpenInvitation] = useState<ReceivedInvitation | null>(null);

  return (
    <>
      {invitations?.items.map(invitation => (
        <Banner
          key={invitation.id}
          tone="success"
          icon="email-outline"
          title="You’re invited"
          message={`to join ${invitation.teamName}`}
          action={{ label: 'View', onPress: () => setOpenInvitation(invitation) }}
        />
      ))}
      {openInvitation && <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(null)} />}
    </>
  );
}
