import type { Render } from '@patiowright/core';
import { useState } from 'react';
import { useDeleteRenderMutation } from '../../store/api/rendersApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

type DeleteRenderButtonProps = { render: Render; onDeleted?: () => void };

export function DeleteRenderButton({ render, onDeleted }: DeleteRenderButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteRender, { isLoading, error, reset: resetMutation }] = useDeleteRenderMutation();
  const message =
    render.state === 'failed'
      ? 'Your yard photo will be deleted with it.'
      : `This picture of version ${render.version} and your yard photo will be deleted. It still counts toward your monthly renders.`;

  function closeDialog(): void {
    setIsConfirming(false);
    resetMutation();
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteRender(render.id);
    if (!result.error) {
      closeDialog();
      onDeleted?.();
    }
  }

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete render" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isBusy={isLoading}
        title="Delete this render?"
        message={message}
        error={error && getErrorMessage(error)}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </>
  );
}
