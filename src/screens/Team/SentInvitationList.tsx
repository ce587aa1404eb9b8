import type { SentInvitation } from '@patiowright/core';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TEAM_ROLE_TEXTS } from '../../constants/accounts';
import { useResultToast } from '../../hooks/useResultToast';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '../../store/api/teamApi';

type SentInvitationListProps = { invitations: SentInvitation[]; isEditable: boolean };
type InvitationMenuProps = { invitation: SentInvitation; onClose: () => void };

function describeInvitation({ role, expiresAt }: SentInvitation): string {
  return `${TEAM_ROLE_TEXTS[role].label} · Expires ${format(expiresAt, 'MMM d')}`;
}

export function SentInvitationList({ invitations, isEditable }: SentInvitationListProps) {
  const [menuInvitation, setMenuInvitation] = useState<SentInvitation | null>(null);
  return (
    <>
      <ListSection title="Invited">
        {invitations.map(invitation => (
          <ListRow
            key={invitation.id}
            title={invitation.email}
            maxTitleLineCount={1}
            subtitle={describeInvitation(invitation)}
            leading={<Avatar name={invitation.email} tone="warning" />}
            control={
              isEditable && (
                <IconButton
                  icon="dots-horizontal"
                  color="textSecondary"
                  label={`Options for ${invitation.email}`}
                  onPress={() => setMenuInvitation(invitation)}
                />
              )
            }
          />
        ))}
      </ListSection>
      {menuInvitation && <InvitationMenu invitation={menuInvitation} onClose={() => setMenuInvitation(null)} />}
    </>
  );
}

function InvitationMenu({ invitation, onClose }: InvitationMenuProps) {
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const showResultToast = useResultToast();

  const actions: MenuAction[] = [
    {
      label: 'Resend invitation',
      icon: 'email-sync-outline',
      onPress: async () => showResultToast(await resendInvitation(invitation.id), 'Invitation sent again'),
    },
    {
      label: 'Revoke invitation',
      icon: 'email-remove-outline',
      isDestructive: true,
      onPress: async () => showResultToast(await revokeInvitation(invitation.id), 'Invitation revoked'),
    },
  ];

  return (
    <ActionSheet
      titleVariant="heading"
      isOpen
      title={invitation.email}
      subtitle={describeInvitation(invitation)}
      actions={actions}
      onClose={onClose}
    />
  );
}
