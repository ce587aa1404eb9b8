import type { Order } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DesignPreview } from '../../components/design/DesignPreview';
import { Icon } from '../../components/Icon';
import { RADII } from '../../constants/layout';
import { DURATIONS_MS } from '../../constants/motion';
import { useAppTheme } from '../../hooks/useAppTheme';

const CHECK_MARK_SIZE = 84;

const SCALE_IN: CSSAnimationProperties = {
  animationName: {
    '0%': { transform: [{ scale: 0 }] },
    '70%': { transform: [{ scale: 1.15 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: DURATIONS_MS.long,
  animationTimingFunction: 'ease-out',
};

/** The ordered kitchen, with a check mark over its lower edge. */
export function SuccessImage({ order }: { order: Order }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const checkMarkColors = { backgroundColor: colors.success, borderColor: colors.background };
  return (
    <View>
      <DesignPreview spec={order.spec} thumbnailUrl={order.thumbnailUrl} isCompact style={styles.preview} />
      <Animated.View style={[styles.checkMark, checkMarkColors, !isMotionReduced && SCALE_IN]}>
        <Icon name="check" size="xlarge" color="background" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 3 / 2, borderRadius: RADII.sheet },
  checkMark: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    marginTop: -CHECK_MARK_SIZE / 2,
    borderWidth: 6,
    borderRadius: RADII.pill,
  },
});
