import type { ReactNode } from 'react';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

type OptionRowProps = Action & {
  description?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  isSelected: boolean;
};

export function OptionRow({ label, description, isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description ?? undefined}
      title={label}
      subtitle={description}
      trailing={isSelected && <Icon name="check" color="primary" />}
      trailingIcon={null}
    />
  );
}
