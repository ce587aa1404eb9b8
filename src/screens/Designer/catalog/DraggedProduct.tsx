import type { PlaceableProduct } from '@patiowright/core';
import { Image, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getProductImage } from '../../../constants/images';
import { RADII, SHADOWS, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { ScreenPoint } from '../../../scene/camera/types';
import type { DragController } from '../drag/DragController';
import { useDragState } from '../drag/useDragState';

type DraggedProductProps = { product: PlaceableProduct; touchPoint: SharedValue<ScreenPoint>; drag: DragController };

const TILE_SIZE = 88;

/** The product's image above the finger. Over a section, the section's own preview takes its place. */
export function DraggedProduct({ product, touchPoint, drag }: DraggedProductProps) {
  const { colors } = useAppTheme();
  const isOverSection = useDragState(drag) !== null;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = touchPoint.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  }, [touchPoint]);

  return (
    <Portal>
      <Animated.View
        aria-hidden
        style={[styles.tile, { backgroundColor: colors.surfaceRaised }, positionStyle, isOverSection && styles.hidden]}
      >
        <Image source={getProductImage(product)} resizeMode="contain" style={styles.image} />
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: -TILE_SIZE / 2,
    top: -TILE_SIZE - SPACING.large,
    width: TILE_SIZE,
    height: TILE_SIZE,
    padding: SPACING.xsmall,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.overlay,
    pointerEvents: 'none',
  },
  image: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
