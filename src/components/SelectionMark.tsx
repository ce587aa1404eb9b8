import { StyleSheet } from 'react-native';
import { ICON_SIZES, RADII, SELECTED_BORDER_WIDTH } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon } from './Icon';
import { Column } from './Stack';

/** A ring that fills with a check mark. The control around it carries the role and the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useAppTheme();
  // Sets the mark off from a picture of the same brightness.
  const halo = `0 0 0 ${SELECTED_BORDER_WIDTH}px ${colors.surface}`;
  const markColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text, boxShadow: halo }
    : { backgroundColor: colors.surface, borderColor: colors.textSecondary };
  return (
    <Column align="center" justify="center" style={[styles.mark, markColors]}>
      {isSelected && <Icon name="check-bold" size="xsmall" color="surface" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: ICON_SIZES.medium,
    height: ICON_SIZES.medium,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.pill,
  },
});
