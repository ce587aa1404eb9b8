import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BORDER_WIDTH, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Returns the style of a pill over the scene. */
export function useMarkerStyle(color: ColorName): StyleProp<TextStyle> {
  const { colors } = useAppTheme();
  return [styles.pill, { backgroundColor: colors[color], borderColor: colors.surface }];
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACING.xsmall,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
    boxShadow: SHADOWS.control,
  },
});
