import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { RADII, SPACING } from '../constants/layout';
import { SKELETON_PULSE_MS } from '../constants/motion';
import { useAppTheme } from '../hooks/useAppTheme';

const TEXT_LINE_HEIGHT = 14;

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: SKELETON_PULSE_MS,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

type SkeletonGroupProps = { label?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses the Skeletons inside it, and stands for all of them to screen readers. */
export function SkeletonGroup({ label = 'Loading', style, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ gap: SPACING.medium }, style, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue; radius?: number };

export function Skeleton({ width = '100%', height = TEXT_LINE_HEIGHT, radius = RADII.small }: SkeletonProps) {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
