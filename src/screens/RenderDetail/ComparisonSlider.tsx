import { clamp } from '@patiowright/core';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../components/adjustableProps';
import { FloatingPill } from '../../components/FloatingPill';
import { Icon } from '../../components/Icon';
import { StatusBadge } from '../../components/StatusBadge';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFontScale } from '../../hooks/useFontScale';
import type { Size } from '../../scene/camera/types';

/** Room for the Before label, which leaves the kitchen in view. */
const INITIAL_BEFORE_WIDTH = 76;
const FRACTION_STEP = 0.1;
const DIVIDER_WIDTH = 2;

type ComparisonSliderProps = { beforeUrl: string; afterUrl: string; size: Size; onError: () => void };

/** Shows the photo left of a divider that the user drags, and the result right of it. */
export function ComparisonSlider({ beforeUrl, afterUrl, size, onError }: ComparisonSliderProps) {
  const { colors } = useAppTheme();
  const initialFraction = clamp((INITIAL_BEFORE_WIDTH * useFontScale()) / size.width);
  const [beforeFraction = initialFraction, setBeforeFraction] = useState<number>();
  const beforeWidth = beforeFraction * size.width;
  const beforePct = Math.round(beforeFraction * 100);
  const moveDivider = (fraction: number) => setBeforeFraction(clamp(fraction));
  const adjustableProps = getAdjustableProps({
    label: 'Before and after',
    value: beforePct,
    valueText: `${beforePct}% before`,
    onAdjust: direction => moveDivider(beforeFraction + direction * FRACTION_STEP),
  });
  const pan = Gesture.Pan()
    .withTestId('comparison-pan')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(event => moveDivider(event.x / size.width));

  return (
    <GestureDetector gesture={pan}>
      <View {...adjustableProps}>
        <Image source={{ uri: afterUrl }} onError={onError} style={size} />
        <View style={styles.afterLabel}>
          <StatusBadge label="After" />
        </View>
        <View style={[styles.beforeClip, { width: beforeWidth }]}>
          <View style={size}>
            <Image source={{ uri: beforeUrl }} onError={onError} style={size} />
            <View style={styles.beforeLabel}>
              <StatusBadge label="Before" />
            </View>
          </View>
        </View>
        <View style={[styles.divider, { left: beforeWidth - DIVIDER_WIDTH / 2, backgroundColor: colors.surface }]}>
          <FloatingPill style={styles.handle}>
            <Icon name="unfold-more-vertical" />
          </FloatingPill>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  beforeClip: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
  beforeLabel: { position: 'absolute', top: SPACING.small, left: SPACING.small },
  afterLabel: { position: 'absolute', top: SPACING.small, right: SPACING.small },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { justifyContent: 'center', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
