import type { SentInvitation } from '@patiowright/core';
import { useState } from 'react';
import { ListSection } from '../../components/ListSection';
import { describeInvitation } from './describeInvitation';
import { InvitationMenu } from './InvitationMenu';
import { PersonRow } from './PersonRow';

type SentInvitationListProps = { invitations: SentInvitation[]; isEditable: boolean };

export function SentInvitationList({ invitations, isEditable }: SentInvitationListProps) {
  const [menuInvitation, setMenuInvitation] = useState<SentInvitation | null>(null);
  return (
    <>
      <ListSection title="Invited">
        {invitations.map(invitation => (
          <PersonRow
            key={invitation.id}
            name={invitation.email}
            detail={describeInvitation(invitation)}
            tone="warning"
            onOpenMenu={isEditable ? () => setMenuInvitation(invitation) : undefined}
          />
        ))}
      </ListSection>
      {menuInvitation && <InvitationMenu invitation={menuInvitation} onClose={() => setMenuInvitation(null)} />}
    </>
  );
}
