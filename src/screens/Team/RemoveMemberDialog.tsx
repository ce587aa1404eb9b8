import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRemoveMemberMutation } from '../../store/api/teamApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';

type RemoveMemberDialogProps = {
  userId: string;
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
};

/** Also for leaving: once the user's own membership is gone, `startMembershipMonitor` switches teams. */
export function RemoveMemberDialog({ userId, onClose, ...textProps }: RemoveMemberDialogProps) {
  const [removeMember, { isLoading, error }] = useRemoveMemberMutation();

  async function confirmRemoval(): Promise<void> {
    const result = await removeMember(userId);
    if (!result.error || hasErrorCode(result.error, 'notFound')) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      {...textProps}
      isOpen
      isDestructive
      isBusy={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
