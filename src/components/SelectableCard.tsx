import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADII, SELECTED_BORDER_WIDTH, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import type { Action } from './action';
import { Card } from './Card';
import { SelectionMark } from './SelectionMark';

type SelectableCardProps = Action & {
  isSelected: boolean;
  /** Adds a check mark to the outline, for a card that starts with a picture. */
  hasMark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** One choice of a radio group. The outline is a separate layer, so selecting the card does not move its content. */
export function SelectableCard({ label, isSelected, hasMark, style, ...cardProps }: SelectableCardProps) {
  const { colors } = useAppTheme();
  const transition = useTransitionStyle('opacity');
  return (
    <View style={style}>
      <Card {...cardProps} role="radio" aria-label={label} aria-checked={isSelected} style={styles.card} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          transition,
          { borderColor: colors.text, opacity: Number(isSelected) },
        ]}
      >
        {hasMark && <SelectionMark isSelected />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  outline: {
    alignItems: 'flex-end',
    padding: SPACING.xsmall + SELECTED_BORDER_WIDTH,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
