import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { BORDER_WIDTH, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Touchable } from './Touchable';

type CardProps = AccessibilityProps & {
  isPadded?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ isPadded, isDisabled, onPress, style, ...viewProps }: CardProps) {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (onPress) {
    return <Touchable {...viewProps} isDisabled={isDisabled} onPress={onPress} style={cardStyle} />;
  }
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  padded: { gap: SPACING.small, padding: SPACING.large },
});
