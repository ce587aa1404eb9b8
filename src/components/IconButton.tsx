import { StyleSheet } from 'react-native';
import { TONE_COLORS, type ColorName, type ColorPair } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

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

export function IconButton({ icon, label, onPress, variant = 'plain', color, isBusy, isDisabled }: IconButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[container] }]}
    >
      {isBusy ? <Spinner color={content} /> : <Icon name={icon} size="large" color={color ?? content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
});
