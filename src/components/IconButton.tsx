import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { TONE_COLORS, type ColorName, type ColorPair } from '../constants/colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Spinner } from './Spinner';

const VARIANT_COLORS = {
  plain: { container: 'transparent', content: 'text' },
  muted: TONE_COLORS.neutral,
  tonal: TONE_COLORS.primary,
  primary: { container: 'primary', content: 'onPrimary' },
} satisfies Record<string, ColorPair>;

type IconButtonProps = Action & {
  icon: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export const IconButton = memoizeButton(PlainIconButton);

function PlainIconButton({ icon, label, onPress, variant = 'plain', color, isBusy, isDisabled }: IconButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } = VARIANT_COLORS[variant];
  const isInactive = Boolean(isDisabled || isBusy);
  const renderIcon = () =>
    isBusy ? <Spinner color={content} /> : <Icon name={icon} size="large" color={color ?? content} />;
  return (
    <PaperIconButton
      accessibilityLabel={label}
      aria-busy={isBusy}
      icon={renderIcon}
      disabled={isInactive}
      rippleColor={colors.pressed}
      onPress={() => onPress()}
      style={[styles.button, isInactive && styles.inactive, { backgroundColor: colors[container] }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: RADII.pill },
  inactive: { opacity: DISABLED_OPACITY },
});
