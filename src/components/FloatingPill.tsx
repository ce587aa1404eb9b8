import { StyleSheet, type ViewProps } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Row } from './Stack';

type FloatingPillProps = ViewProps & {
  /** Set for text; IconButtons bring their own padding. */
  isPadded?: boolean;
};

/** Holds buttons or a readout over the 3D scene, a photo or the camera. */
export function FloatingPill({ isPadded, style, ...viewProps }: FloatingPillProps) {
  const { colors } = useAppTheme();
  return (
    <Row {...viewProps} style={[styles.pill, isPadded && styles.padded, { backgroundColor: colors.surface }, style]} />
  );
}

const styles = StyleSheet.create({
  pill: { gap: 0, borderRadius: RADII.pill, boxShadow: SHADOWS.floating },
  padded: { gap: SPACING.xsmall, paddingHorizontal: 14, paddingVertical: SPACING.small },
});
