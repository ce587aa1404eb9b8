import type { ReactNode } from 'react';
import { ControlRow } from './ControlRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = SwitchProps & {
  description?: string;
  /** A control between the label and the switch. */
  children?: ReactNode;
};

export function SwitchRow({ description, children, ...switchProps }: SwitchRowProps) {
  return (
    <ControlRow label={switchProps.label} description={description}>
      {children}
      <Switch {...switchProps} />
    </ControlRow>
  );
}
