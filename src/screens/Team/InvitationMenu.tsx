import type { SentInvitation } from '@patiowright/core';
import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { useResultToast } from '../../hooks/useResultToast';
import { useResendInvitationMutation, useRevokeInvitationMutation } from '../../store/api/teamApi';
import { describeInvitation } from './describeInvitation';

type InvitationMenuProps = { invitation: SentInvitation; onClose: () => void };

export function InvitationMenu({ invitation, onClose }: InvitationMenuProps) {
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
