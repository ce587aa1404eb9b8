import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Replaces the library's background, which screen readers announce as an adjustable control. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.sheet },
});
