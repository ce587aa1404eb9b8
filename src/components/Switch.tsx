import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * SPACING.xxsmall;

export type SwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** Paper's Switch is the platform's, whose touch target is under 44 points and whose shape differs on Android. */
export const Switch = memo(PlainSwitch);

function PlainSwitch({ label, isOn, onChange }: SwitchProps) {
  const { colors } = useAppTheme();
  const trackTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');
  const translateX = isOn ? THUMB_TRAVEL : 0;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View
        style={[styles.track, trackTransition, { backgroundColor: isOn ? colors.primary : colors.borderStrong }]}
      >
        <Animated.View
          style={[styles.thumb, thumbTransition, { backgroundColor: colors.switchThumb, transform: [{ translateX }] }]}
        />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: { width: TRACK_WIDTH, padding: SPACING.xxsmall, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill, boxShadow: SHADOWS.control },
});
