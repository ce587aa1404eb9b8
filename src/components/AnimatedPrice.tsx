import { formatWholeDollars } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { SPACING } from '../constants/layout';
import { DURATIONS_MS } from '../constants/motion';
import { Text, type TextProps } from './Text';

function createSlideAnimation(startOffset: number): CSSAnimationProperties {
  return {
    animationName: { from: { opacity: 0.3, transform: [{ translateY: startOffset }] } },
    animationDuration: DURATIONS_MS.medium,
    animationTimingFunction: 'ease-out',
  };
}

const INCREASE_ANIMATION = createSlideAnimation(SPACING.small);
const DECREASE_ANIMATION = createSlideAnimation(-SPACING.small);

type AnimatedPriceProps = Omit<TextProps, 'children'> & { cents: number; formatCents?: (cents: number) => string };
type PriceChange = { cents: number; animation?: CSSAnimationProperties };

/** A price that slides up when it increases and down when it decreases. Its text is always the current amount. */
export function AnimatedPrice({ cents, formatCents = formatWholeDollars, ...textProps }: AnimatedPriceProps) {
  const isMotionReduced = useReducedMotion();
  const [lastChange, setLastChange] = useState<PriceChange>({ cents });
  if (cents !== lastChange.cents) {
    setLastChange({ cents, animation: cents > lastChange.cents ? INCREASE_ANIMATION : DECREASE_ANIMATION });
  }

  return (
    <View style={styles.clip}>
      <Animated.View key={cents} style={!isMotionReduced && lastChange.animation}>
        <Text isTabular numberOfLines={1} {...textProps}>
          {formatCents(cents)}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
