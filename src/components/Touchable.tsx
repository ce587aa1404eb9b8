import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';

type TouchableProps = AccessibilityProps &
  Pick<ViewProps, 'onLayout'> & {
    onPress: () => void;
    onLongPress?: () => void;
    onPressOut?: () => void;
    delayLongPress?: number;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
  };

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the style's corners. */
export function Touchable({ isDisabled = false, onPress, style, children, ...pressableProps }: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      accessibilityRole="button"
      {...pressableProps}
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      style={[isDisabled && styles.disabled, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
