import { LOCKED_HINT, type Action } from './action';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { SheetHeaderContent } from './overlay/SheetHeader';
import { Sheet } from './Sheet';

export type MenuAction = Action & {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = SheetHeaderContent & { isOpen: boolean; actions: readonly MenuAction[] };

/** A menu. Choosing an action calls `onClose` first, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const runAction = (action: MenuAction) => {
    sheetProps.onClose();
    action.onPress();
  };

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.isLocked ? LOCKED_HINT : action.description}
            title={action.label}
            subtitle={action.description}
            leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'error' : 'neutral'} />}
            color={action.isDestructive ? 'error' : 'text'}
            trailingIcon={action.isLocked ? 'lock-outline' : null}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
