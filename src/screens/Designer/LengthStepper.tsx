import { formatInches, parseLength, type DesignCommand } from '@patiowright/core';
import { Stepper } from '../../components/Stepper';
import { selectWorkingSpec } from '../../store/designs/designSelectors';
import { useAppStore } from '../../store/hooks';
import type { DesignEditor } from './useDesignEditor';

export type LengthStepperProps = {
  editor: DesignEditor;
  label: string;
  lengthIn: number;
  createCommand: (lengthIn: number) => DesignCommand;
  formatValue?: (lengthIn: number) => string;
  /** A typed number without a unit is read as feet up to this value, and as inches above it. */
  maxBareFeet?: number;
  variant?: 'amount' | 'position';
  isCompact?: boolean;
};

const INVALID_LENGTH_MESSAGE = 'Enter a length such as 36″ or 8′6″.';

/** Edits one length of the design. Holding a button makes one undo step. */
export function LengthStepper({
  editor,
  lengthIn,
  createCommand,
  formatValue = formatInches,
  maxBareFeet,
  ...stepperProps
}: LengthStepperProps) {
  const store = useAppStore();

  function changeLength(nextLengthIn: number): void {
    // Removing a part closes its field, which then submits its text with a command for the design before the removal.
    const isOutdated = selectWorkingSpec(store.getState(), editor.designId) !== editor.spec;
    if (!isOutdated) {
      editor.applyEdit([createCommand(nextLengthIn)]);
    }
  }

  return (
    <Stepper
      {...stepperProps}
      value={lengthIn}
      formatValue={formatValue}
      textEntry={{ parseText: text => parseLength(text, { maxBareFeet }), errorMessage: INVALID_LENGTH_MESSAGE }}
      onChange={changeLength}
      onHoldStart={editor.startHold}
      onHoldEnd={editor.endHold}
    />
  );
}
