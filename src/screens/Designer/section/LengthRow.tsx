import { memo } from 'react';
import { ControlRow } from '../../../components/ControlRow';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { LengthStepper, type LengthStepperProps } from '../LengthStepper';

type LengthRowProps = LengthStepperProps & { description?: string };

/** Renders again only when its own length or text changes. */
export function LengthRow({ createCommand, ...rowProps }: LengthRowProps) {
  return <MemoizedLengthRow {...rowProps} createCommand={useStableCallback(createCommand)} />;
}

const MemoizedLengthRow = memo(PlainLengthRow);

function PlainLengthRow({ description, ...stepperProps }: LengthRowProps) {
  return (
    <ControlRow label={stepperProps.label} description={description}>
      <LengthStepper {...stepperProps} />
    </ControlRow>
  );
}
