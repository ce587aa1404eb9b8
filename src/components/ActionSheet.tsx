import { View } from 'react-native';
import { LOCKED_HINT, type Action } from './action';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuAction = Action & {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
};

/** A menu. Choosing an action calls `onClose` first, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const runAction = (action: MenuAction) => {
    sheetProps.onClose();
    action.onPress();
  };

  return (
    <Sheet {...sheetProps} titleVariant="heading" isPadded={false}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.isLocked ? LOCKED_HINT : action.description}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'error' : 'text'}
            trailingIcon={action.isLocked ? 'lock-outline' : null}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
