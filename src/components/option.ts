import type { IconName } from './Icon';

export type Option<Value> = { value: Value; label: string; description?: string; icon?: IconName };

/** The props of every control that selects one of several options. */
export type SingleSelectProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};
