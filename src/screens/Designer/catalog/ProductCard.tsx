import {
  applyMarkup,
  formatInches,
  formatMoney,
  formatProductTitle,
  getCutoutSize,
  hasCutout,
  isTopMounted,
  type PlaceableProduct,
} from '@patiowright/core';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getProductImage } from '../../../constants/images';
import { BORDER_WIDTH, RADII, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { createProductGesture, DRAG_DELAY_MS } from './createProductGesture';
import type { ProductDragHandlers } from './useProductDrag';

export type ProductCardOptions = {
  markupPct: number;
  isReplacing: boolean;
  dragHandlers: ProductDragHandlers;
  onSelect: (product: PlaceableProduct) => void;
};

type ProductCardProps = ProductCardOptions & { product: PlaceableProduct };

const NON_BREAKING_TIMES = '\u00A0×\u00A0';

/** The sheet renders several times while it opens and measures itself. */
export const ProductCard = memo(PlainProductCard);

function PlainProductCard({ product, markupPct, isReplacing, dragHandlers, onSelect }: ProductCardProps) {
  const { colors } = useAppTheme();
  const isRow = useIsNarrowWindow();
  const price = formatMoney(applyMarkup(product.priceCents, markupPct));
  const sizes = [`${formatInches(product.widthIn)} wide`, describeCutout(product)];
  const dragGesture = createProductGesture(product, dragHandlers).enabled(!isReplacing);

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.fill}>
        <Touchable
          aria-label={`${isReplacing ? 'Replace with' : 'Add'} ${formatProductTitle(product)}, ${price}`}
          accessibilityHint={sizes.join('. ')}
          onPress={() => onSelect(product)}
          // A long press starts the drag, so its release must not also count as a tap.
          onLongPress={() => undefined}
          delayLongPress={DRAG_DELAY_MS}
          style={[styles.card, isRow && styles.rowCard, { borderColor: colors.border }]}
        >
          <View
            aria-hidden
            style={[
              styles.imageFrame,
              isRow ? styles.leadingImageFrame : styles.topImageFrame,
              { backgroundColor: colors.background },
            ]}
          >
            <Image source={getProductImage(product)} resizeMode="contain" style={styles.image} />
          </View>
          <Column isFlexible={isRow} style={styles.fill}>
            <Column style={styles.details}>
              <Text variant="caption" color="textSecondary">
                {product.brand}
              </Text>
              <Text variant="label" weight="semibold">
                {product.name}
              </Text>
              {sizes.map(size => (
                <Text key={size} variant="badge" weight="regular" color="textSecondary">
                  {size}
                </Text>
              ))}
            </Column>
            <Row gap="xxsmall" style={styles.priceRow}>
              <Text variant="control" isTabular isFlexible>
                {price}
              </Text>
              <View style={[styles.actionIcon, { backgroundColor: colors.primaryContainer }]}>
                <Icon name={isReplacing ? 'swap-horizontal' : 'plus'} color="onPrimaryContainer" />
              </View>
            </Row>
          </Column>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

function describeCutout(product: PlaceableProduct): string {
  if (!hasCutout(product)) {
    return isTopMounted(product) ? 'Sits on the counter' : 'Mounts on the siding';
  }
  const { widthIn, depthIn, heightIn } = getCutoutSize(product);
  return `Cut-out ${[widthIn, isTopMounted(product) ? depthIn : heightIn].map(formatInches).join(NON_BREAKING_TIMES)}`;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  rowCard: { flexDirection: 'row' },
  imageFrame: { pointerEvents: 'none' },
  topImageFrame: { aspectRatio: 3 / 2 },
  leadingImageFrame: { width: '38%' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  details: { flexGrow: 1, gap: SPACING.xxsmall, paddingHorizontal: SPACING.medium, paddingTop: SPACING.small },
  priceRow: { padding: SPACING.small, paddingTop: SPACING.xsmall, paddingLeft: SPACING.medium },
  actionIcon: { padding: SPACING.xsmall + BORDER_WIDTH, borderRadius: RADII.pill },
});
