import type { Client } from '@patiowright/core';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeletion } from '../../hooks/useDeletion';
import { deleteClient } from '../../store/clients/clientThunks';

type DeleteClientDialogProps = { client: Client; onDeleted: () => void; onCancel: () => void };

export function DeleteClientDialog({ client, onDeleted, onCancel }: DeleteClientDialogProps) {
  const deletionProps = useDeletion(deleteClient(client.id), onDeleted);
  return (
    <ConfirmDialog
      {...deletionProps}
      isOpen
      isDestructive
      title="Delete this client?"
      message={`“${client.name}” will be deleted. Their designs and orders are kept.`}
      confirmLabel="Delete"
      onCancel={onCancel}
    />
  );
}
