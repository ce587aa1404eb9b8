import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { LOCKED_HINT, type Action } from './action';
import { Icon, type IconName } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BarButtonProps = Action & {
  icon: IconName;
  role?: 'button' | 'tab';
  isActive?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
};

/** An icon over a label, for the tab bar and the Designer's action bar. */
export const BarButton = memoizeButton(PlainBarButton);

function PlainBarButton({
  icon,
  label,
  onPress,
  role = 'button',
  isActive = false,
  isLocked,
  isDisabled,
}: BarButtonProps) {
  const { colors } = useAppTheme();
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isActive : undefined}
      accessibilityHint={isLocked ? LOCKED_HINT : undefined}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon name={icon} size="large" color={color} />
        {isLocked && (
          <View style={[styles.lock, { backgroundColor: colors.surface }]}>
            <Icon name="lock" size="xsmall" color="primary" />
          </View>
        )}
      </View>
      <Text
        variant="tab"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xsmall,
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADII.control,
  },
  lock: { position: 'absolute', top: -SPACING.xxsmall, right: -SPACING.medium, borderRadius: RADII.pill },
});
