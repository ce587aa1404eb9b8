import { ConfirmDialog } from './ConfirmDialog';

type DiscardChangesDialogProps = { isOpen: boolean; onDiscard: () => void; onCancel: () => void };

export function DiscardChangesDialog({ isOpen, onDiscard, onCancel }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
