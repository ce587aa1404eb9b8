import { useState, type ReactNode } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Sheet } from './Sheet';

type FormSheetProps = {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** An open Sheet that asks before discarding edits. Mount it with its form, so that each opening starts fresh. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...sheetProps} isOpen gap="large" onClose={hasChanges ? () => setIsConfirming(true) : onClose} />
      <DiscardChangesDialog isOpen={isConfirming} onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
