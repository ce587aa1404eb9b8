import { useStableCallback } from '../hooks/useStableCallback';
import { ControlRow } from './ControlRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = SwitchProps & { description?: string };

export function SwitchRow({ description, onChange, ...switchProps }: SwitchRowProps) {
  const changeValue = useStableCallback(onChange);
  return (
    <ControlRow label={switchProps.label} description={description}>
      <Switch {...switchProps} onChange={changeValue} />
    </ControlRow>
  );
}
