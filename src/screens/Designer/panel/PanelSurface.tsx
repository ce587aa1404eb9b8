import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, RADII, SHADOWS } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';

export function PanelSurface({ children }: PropsWithChildren) {
  const { colors, dark: isDark } = useAppTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface },
        isDark && { boxShadow: `0 -${BORDER_WIDTH}px 0 ${colors.border}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.sheet },
});
