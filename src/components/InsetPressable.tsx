import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '../constants/layout';

const SHAPE_SIZE = MIN_TOUCH_SIZE - 2 * SPACING.xsmall;

type InsetPressableProps = AccessibilityProps & {
  onPress: () => void;
  isDisabled?: boolean;
  shapeStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A small shape inside a full-size touch target. It dims when pressed, since a ripple would outline the target. */
export function InsetPressable({
  onPress,
  isDisabled,
  shapeStyle,
  children,
  ...accessibilityProps
}: InsetPressableProps) {
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <View style={[styles.shape, shapeStyle]}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xsmall,
  },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SHAPE_SIZE,
    maxWidth: '100%',
    minHeight: SHAPE_SIZE,
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
