import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { DictationStatus } from './useDictation';

const BAR_HEIGHTS = [10, 18, 30, 20, 40, 52, 34, 44, 24, 32, 16, 10];
const BAR_DELAY_MS = 70;

const PULSE: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.35 }] } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const STATUS_TEXTS = {
  recognizing: { title: 'Listening…', hint: 'Your words appear as you speak.' },
  recording: { title: 'Listening…', hint: 'Tap stop when you’re done to see your words.' },
  transcribing: { title: 'Writing that down…', hint: 'You can edit it before you send it.' },
};

export function ListeningIndicator({ status }: { status: Exclude<DictationStatus, 'idle'> }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const { title, hint } = STATUS_TEXTS[status];
  const backgroundColor = status === 'transcribing' ? colors.borderStrong : colors.primary;

  return (
    <Column align="center" gap="xsmall" style={styles.indicator}>
      <Row aria-hidden gap="xsmall" style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <Animated.View
            key={index}
            style={[
              styles.bar,
              { height, backgroundColor },
              !isMotionReduced && { ...PULSE, animationDelay: index * BAR_DELAY_MS },
            ]}
          />
        ))}
      </Row>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: SPACING.xlarge },
  bars: { marginBottom: SPACING.small },
  bar: { width: SPACING.xsmall, borderRadius: RADII.pill },
});
