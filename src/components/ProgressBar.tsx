import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

/** Paper's ProgressBar ignores reduced motion when PaperProvider has a custom theme. */
export function ProgressBar({ label, progress }: ProgressBarProps) {
  const { colors } = useAppTheme();
  const transition = useTransitionStyle('width');
  const progressPct = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, transition, { width: `${progressPct}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, overflow: 'hidden', borderRadius: RADII.pill },
  fill: { flex: 1, borderRadius: RADII.pill },
});
