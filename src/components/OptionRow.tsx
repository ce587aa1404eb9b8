import type { ReactNode } from 'react';
import type { Action } from './action';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

type OptionRowProps = Action & {
  description?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  isSelected: boolean;
};

export function OptionRow({ label, description, icon, leading, isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description ?? undefined}
      title={label}
      subtitle={description}
      leading={icon ? <IconTile icon={icon} /> : leading}
      trailing={<SelectionMark isSelected={isSelected} />}
      trailingIcon={null}
    />
  );
}
