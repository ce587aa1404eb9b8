import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout';
import type { Action } from './action';
import { Text } from './Text';
import { Touchable } from './Touchable';

type InlineActionProps = Action & {
  color: ColorName;
  /** Set when the action is below the message, where it may take the full width. */
  isStacked?: boolean;
};

/** The text button at the end of a toast or banner, in the color that suits that container. */
export function InlineAction({ label, color, isStacked, onPress }: InlineActionProps) {
  return (
    <Touchable onPress={onPress} style={[styles.action, isStacked ? styles.stacked : styles.inRow]}>
      <Text variant="label" weight="semibold" color={color} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
  },
  inRow: { maxWidth: '50%' },
  stacked: { alignSelf: 'flex-end' },
});
