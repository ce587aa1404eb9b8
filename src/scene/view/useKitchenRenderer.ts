import { useThree } from '@react-three/fiber';
import { useLayoutEffect } from 'react';
import { KitchenRenderer } from '../three/KitchenRenderer';

export function useKitchenRenderer(): KitchenRenderer {
  const renderer = useThree(state => state.gl);
  if (!(renderer instanceof KitchenRenderer)) {
    throw new TypeError('useKitchenRenderer must be called inside a Canvas whose gl is a KitchenRenderer');
  }
  useLayoutEffect(() => renderer.applySettings(), [renderer]);
  return renderer;
}
