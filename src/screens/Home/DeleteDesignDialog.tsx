import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteDesign } from '../../store/designs/designThunks';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppDispatch } from '../../store/hooks';

type DeleteDesignDialogProps = { design: LocalDesign; onClose: () => void };

export function DeleteDesignDialog({ design, onClose }: DeleteDesignDialogProps) {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<{ isBusy?: boolean; error?: string }>({});

  async function confirmDeletion(): Promise<void> {
    setRequest({ isBusy: true });
    const error = await dispatch(deleteDesign(design.id));
    if (error) {
      setRequest({ error });
    } else {
      onClose();
    }
  }

  if (design.orderStatus) {
    return (
      <ConfirmDialog
        isOpen
        title="This design can’t be deleted"
        message={`“${design.name}” has an order, so it stays as the record of what was ordered.`}
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={onClose}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      {...request}
      isOpen
      isDestructive
      title="Delete this design?"
      message={`“${design.name}” and all of its versions will be deleted. This can’t be undone.`}
      confirmLabel="Delete design"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
