import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import type { ColorName } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { DURATIONS_MS } from '../../constants/motion';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../Icon';

export const SUCCESS_MARK_SIZE = 84;

const RAY_ANGLES_DEG = [0, 36, 72, 108, 144, 180, 216, 252, 288, 324];

/** The delay lets a screen transition finish first. */
const SCALE_IN: CSSAnimationProperties = {
  animationName: {
    '0%': { transform: [{ scale: 0 }] },
    '70%': { transform: [{ scale: 1.15 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDelay: DURATIONS_MS.medium,
  animationDuration: DURATIONS_MS.long,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
};

const RADIATE: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 1, transform: [{ translateY: 0 }] },
    to: { opacity: 0, transform: [{ translateY: -SPACING.xlarge }] },
  },
  animationDelay: DURATIONS_MS.medium + DURATIONS_MS.short,
  animationDuration: 2 * DURATIONS_MS.long,
  animationTimingFunction: 'ease-out',
};

type SuccessMarkProps = {
  /** The color of the surface below the picture that the mark overlaps. */
  outlineColor: ColorName;
  style: StyleProp<ViewStyle>;
};

/** A check mark that scales in while rays spread from it. */
export function SuccessMark({ outlineColor, style }: SuccessMarkProps) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const circleColors = { backgroundColor: colors.success, borderColor: colors[outlineColor] };
  return (
    <View aria-hidden style={[styles.mark, style]}>
      {!isMotionReduced &&
        RAY_ANGLES_DEG.map(angleDeg => (
          <View key={angleDeg} style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
            <Animated.View style={[styles.ray, { backgroundColor: colors.primary }, RADIATE]} />
          </View>
        ))}
      <Animated.View style={[styles.circle, circleColors, !isMotionReduced && SCALE_IN]}>
        <Icon name="check" size="xlarge" color={outlineColor} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: SUCCESS_MARK_SIZE, height: SUCCESS_MARK_SIZE },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 6, borderRadius: RADII.pill },
  ray: { alignSelf: 'center', width: 4, height: 12, borderRadius: RADII.pill, opacity: 0 },
});
