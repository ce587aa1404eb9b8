import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorPair } from '../constants/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { LOCKED_HINT, type Action } from './action';
import { Icon, type IconName } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Spinner } from './Spinner';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surfaceMuted', content: 'text' },
  dark: { container: 'inverseSurface', content: 'inverseText' },
  destructive: { container: 'errorContainer', content: 'error' },
  text: { container: 'transparent', content: 'primary' },
  plain: { container: 'transparent', content: 'text' },
} satisfies Record<string, ColorPair>;

/** Faded, the accent color would still read as the main action, and the muted one would vanish. */
const DISABLED_COLORS: ColorPair = { container: 'borderStrong', content: 'text' };

export type ButtonProps = Action & {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  /** Shows a spinner at the same size and ignores presses. */
  isBusy?: boolean;
  /** Shows a lock. The button stays pressable, so that it can lead to the upgrade. */
  isLocked?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = memoizeButton(PlainButton);

function PlainButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy = false,
  isLocked,
  isDisabled,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } =
    isDisabled && (variant === 'primary' || variant === 'secondary') ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isNarrow = useIsNarrowWindow();
  const visibleIcon = isLocked ? 'lock-outline' : icon;
  const pressUnlessBusy = () => {
    if (!isBusy) {
      onPress();
    }
  };

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      accessibilityHint={isLocked ? LOCKED_HINT : undefined}
      isDisabled={isDisabled}
      onPress={pressUnlessBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[container] },
        style,
      ]}
    >
      <Row
        gap={isNarrow && (isCompact || isFlexible) ? 'xsmall' : 'small'}
        justify="center"
        style={isBusy && styles.invisible}
      >
        {visibleIcon && <Icon name={visibleIcon} size="small" color={content} />}
        <Text
          variant={isCompact || isNarrow ? 'label' : 'control'}
          weight="semibold"
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isBusy && (
        <Column aria-hidden align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Spinner color={content} />
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.xsmall,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  flexible: { flex: 1, paddingHorizontal: SPACING.small },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
