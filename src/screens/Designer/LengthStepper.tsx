import { formatInches, parseLength, type DesignCommand } from '@patiowright/core';
import { useMemo } from 'react';
import { Stepper } from '../../components/Stepper';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectWorkingSpec } from '../../store/designs/designSelectors';
import { useAppStore } from '../../store/hooks';
import type { EditActions } from './useDesignEditor';
import { useDesignField } from './useDesignField';

export type LengthStepperProps = {
  editor: EditActions;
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
  const renderedSpec = useDesignField(editor.designId, 'spec');
  const textEntry = useMemo(
    () => ({ parseText: (text: string) => parseLength(text, { maxBareFeet }), errorMessage: INVALID_LENGTH_MESSAGE }),
    [maxBareFeet],
  );

  const changeLength = useStableCallback((nextLengthIn: number) => {
    // Removing a part closes its field, which then submits its text with a command for the design before the removal.
    const isOutdated = selectWorkingSpec(store.getState(), editor.designId) !== renderedSpec;
    if (!isOutdated) {
      editor.applyEdit([createCommand(nextLengthIn)]);
    }
  });

  return (
    <Stepper
      {...stepperProps}
      value={lengthIn}
      formatValue={formatValue}
      textEntry={textEntry}
      onChange={changeLength}
      onHoldStart={editor.startHold}
      onHoldEnd={editor.endHold}
    />
  );
}
