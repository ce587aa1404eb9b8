import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';

export function DragIndicator() {
  const { colors } = useAppTheme();
  return <View style={[styles.indicator, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  indicator: { alignSelf: 'center', width: 36, height: 5, borderRadius: RADII.pill },
});
