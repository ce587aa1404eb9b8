import type { ReceivedInvitation } from '@patiowright/core';
import { useState } from 'react';
import { useSwitchTeam } from '../../hooks/useSwitchTeam';
import { useToast } from '../../hooks/useToast';
import { useAcceptInvitationMutation, useDeclineInvitationMutation } from '../../store/api/accountApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';

type InvitationResponse = {
  isAccepting: boolean;
  isDeclining: boolean;
  errorMessage: string | null;
  acceptInvitation: () => Promise<void>;
  declineInvitation: () => Promise<void>;
};

export function useInvitationResponse(invitation: ReceivedInvitation, onClose: () => void): InvitationResponse {
  const [sendAcceptance, { isLoading: isAccepting }] = useAcceptInvitationMutation();
  const [sendDecline, { isLoading: isDeclining }] = useDeclineInvitationMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const switchTeam = useSwitchTeam();
  const { showToast } = useToast();

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'notFound')) {
      showToast({ message: 'This invitation is no longer open.', tone: 'warning' });
      onClose();
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function acceptInvitation(): Promise<void> {
    const { error } = await sendAcceptance(invitation.id);
    if (error) {
      showError(error);
    } else {
      await switchTeam(invitation.teamId);
    }
  }

  async function declineInvitation(): Promise<void> {
    const { error } = await sendDecline(invitation.id);
    if (error) {
      showError(error);
    } else {
      onClose();
    }
  }

  return { isAccepting, isDeclining, errorMessage, acceptInvitation, declineInvitation };
}
