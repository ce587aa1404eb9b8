import type { PlaceableProduct } from '@patiowright/core';
import { Image, StyleSheet } from 'react-native';
import { getProductImage } from '../../constants/images';

export const THUMBNAIL_SIZE = 44;

/** A product's image has transparent margins, which extend into the gaps beside the thumbnail. */
const IMAGE_MARGIN = 6;

export function ProductThumbnail({ product }: { product: PlaceableProduct }) {
  return <Image aria-hidden source={getProductImage(product)} resizeMode="contain" style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE + 2 * IMAGE_MARGIN, height: THUMBNAIL_SIZE, marginHorizontal: -IMAGE_MARGIN },
});
