import { ConfirmDialog } from '../ConfirmDialog';

export type SavePrompt = { onAnswer: (shouldSave: boolean) => void };

export function SaveFirstDialog({ onAnswer }: SavePrompt) {
  return (
    <ConfirmDialog
      isOpen
      title="Save your changes first?"
      message="PDFs and orders are made from a saved version. Earlier versions are kept."
      confirmLabel="Save and continue"
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
