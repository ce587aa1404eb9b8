import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DropdownChipProps = Action & {
  /** Marks a filter that is not at its default. */
  isActive?: boolean;
};

export function DropdownChip({ label, onPress, isActive }: DropdownChipProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens a list of choices"
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: isActive ? colors.text : colors.border }]}
    >
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-down" size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xsmall,
    maxWidth: '55%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
