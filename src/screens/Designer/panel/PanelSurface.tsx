import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';

export function PanelSurface({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return <View style={[styles.surface, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.sheet },
});
