import type { ReactNode } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import { ControlRow } from './ControlRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = SwitchProps & {
  description?: string;
  /** A control between the label and the switch. */
  children?: ReactNode;
};

export function SwitchRow({ description, children, onChange, ...switchProps }: SwitchRowProps) {
  const changeValue = useStableCallback(onChange);
  return (
    <ControlRow label={switchProps.label} description={description}>
      {children}
      <Switch {...switchProps} onChange={changeValue} />
    </ControlRow>
  );
}
