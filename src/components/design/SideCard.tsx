import { StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_PADDING, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Fits the rows of a phone screen at the largest font scale. */
export const SIDE_CARD_WIDTH = 468;
export const SIDE_CARD_OUTER_WIDTH = SIDE_CARD_WIDTH + SCREEN_PADDING;

/** The card's margins clear the window's safe area, so its content only has to clear the rounded corners. */
const CONTENT_INSETS = { top: 0, right: 0, bottom: SPACING.xsmall, left: 0 };

export function useSideCardBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SCREEN_PADDING);
}

/** The surface to the right of a 3D view in a landscape window. */
export function SideCard({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  const marginBottom = useSideCardBottomMargin();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface, marginBottom }, style]}>
      <SafeAreaInsetsContext value={CONTENT_INSETS}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: SIDE_CARD_WIDTH,
    marginTop: SPACING.xsmall,
    marginRight: SCREEN_PADDING,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
});
