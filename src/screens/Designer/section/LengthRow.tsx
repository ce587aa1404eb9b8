import { ControlRow } from '../../../components/ControlRow';
import { LengthStepper, type LengthStepperProps } from '../LengthStepper';

type LengthRowProps = LengthStepperProps & { description?: string };

export function LengthRow({ description, ...stepperProps }: LengthRowProps) {
  return (
    <ControlRow label={stepperProps.label} description={description}>
      <LengthStepper {...stepperProps} />
    </ControlRow>
  );
}
