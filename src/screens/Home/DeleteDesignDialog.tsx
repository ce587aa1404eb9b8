import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeletion } from '../../hooks/useDeletion';
import { deleteDesign } from '../../store/designs/designThunks';
import type { LocalDesign } from '../../store/designs/localDesign';

type DeleteDesignDialogProps = { design: LocalDesign; onClose: () => void };

export function DeleteDesignDialog({ design, onClose }: DeleteDesignDialogProps) {
  const deletionProps = useDeletion(deleteDesign(design.id), onClose);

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
      {...deletionProps}
      isOpen
      isDestructive
      title="Delete this design?"
      message={`“${design.name}” will be deleted with its versions, quotes and renders. This can’t be undone.`}
      confirmLabel="Delete design"
      onCancel={onClose}
    />
  );
}
