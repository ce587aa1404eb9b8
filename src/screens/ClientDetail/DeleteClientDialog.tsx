import type { Client } from '@patiowright/core';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeleteClientMutation } from '../../store/api/clientsApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';

type DeleteClientDialogProps = { client: Client; onDeleted: () => void; onCancel: () => void };

export function DeleteClientDialog({ client, onDeleted, onCancel }: DeleteClientDialogProps) {
  const [deleteClient, { isLoading, error }] = useDeleteClientMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteClient(client.id);
    if (!result.error || hasErrorCode(result.error, 'notFound')) {
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isBusy={isLoading}
      error={error && getErrorMessage(error)}
      title="Delete this client?"
      message={`“${client.name}” will be deleted. Their designs and orders are kept.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
