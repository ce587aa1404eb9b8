import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RADII } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { StepPhase } from './buildTimeline';

export const MARKER_SIZE = 26;

export function StepMarker({ phase }: { phase: StepPhase }) {
  const { colors } = useAppTheme();
  const phaseStyles: Record<StepPhase, ViewStyle> = {
    completed: { backgroundColor: colors.text },
    current: { borderWidth: 8, borderColor: colors.primary, boxShadow: `0 0 0 4px ${colors.primaryContainer}` },
    upcoming: { borderWidth: 2, borderColor: colors.border },
    cancelled: { backgroundColor: colors.error },
  };
  return (
    <View style={[styles.marker, phaseStyles[phase]]}>
      {phase === 'completed' && <Icon name="check" size="small" color="surface" />}
      {phase === 'cancelled' && <Icon name="close" size="small" color="surface" />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
  },
});
