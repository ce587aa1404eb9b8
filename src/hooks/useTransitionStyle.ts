import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../constants/motion';

/** Returns the style that makes an Animated.View ease changes of `property`, unless the user reduces motion. */
export function useTransitionStyle(property: keyof ViewStyle): CSSTransitionProperties<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: isMotionReduced ? 'none' : property,
    transitionDuration: DURATIONS_MS.short,
    transitionTimingFunction: 'ease-out',
  };
}
