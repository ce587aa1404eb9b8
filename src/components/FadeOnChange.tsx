import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../constants/motion';

const START_OPACITY = 0.35;

/** Fades its children in whenever `contentKey` changes. Unlike an entering animation, it does not remount them. */
export function FadeOnChange({ contentKey, style, ...viewProps }: ViewProps & { contentKey: string }) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shownKeyRef = useRef(contentKey);

  useLayoutEffect(() => {
    if (shownKeyRef.current !== contentKey) {
      shownKeyRef.current = contentKey;
      opacity.set(START_OPACITY);
      opacity.set(withTiming(1, { duration: DURATIONS_MS.medium }));
    }
  }, [contentKey, opacity]);

  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}
