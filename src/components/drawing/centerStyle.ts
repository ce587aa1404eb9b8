import type { Point2 } from '@patiowright/core';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

type CenterStyle = StyleProp<Pick<ViewStyle, 'position' | 'left' | 'top' | 'transform'>>;

/** Centers a view of any size on a point of its parent. It is a transform, so moving the point needs no layout. */
export function getCenterStyle({ x, y }: Point2): CenterStyle {
  return [
    styles.origin,
    { transform: [{ translateX: x }, { translateY: y }, { translateX: '-50%' }, { translateY: '-50%' }] },
  ];
}

const styles = StyleSheet.create({ origin: { position: 'absolute', left: 0, top: 0 } });
