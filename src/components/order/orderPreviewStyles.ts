import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';

/** The picture on an order's card, and on its skeleton. */
export const orderPreviewStyles = StyleSheet.create({
  preview: { aspectRatio: 3 / 2, borderRadius: RADII.small },
  smallPreview: { width: '34%', maxWidth: 160 },
});
