import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../../constants/layout';

export const tileStyles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
  },
});
