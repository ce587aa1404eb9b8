import type { RefObject } from 'react';
import type { ScreenPoint } from '../../scene/camera/types';
import type { KitchenViewHandle } from '../../scene/view/types';

export type KitchenControls = {
  moveKitchen: (translation: ScreenPoint) => void;
  scaleKitchen: (factor: number) => void;
  /** A positive angle turns it clockwise. */
  turnKitchen: (angleDeg: number) => void;
  /** A positive angle shows more of the countertop. */
  tiltKitchen: (angleDeg: number) => void;
  resetKitchen: () => void;
};

/** The photo stays still, so moving the view's camera appears to move the kitchen. */
export function createKitchenControls(viewRef: RefObject<KitchenViewHandle | null>): KitchenControls {
  return {
    moveKitchen: translation => viewRef.current?.camera.panBy(translation),
    scaleKitchen(factor) {
      const camera = viewRef.current?.camera;
      camera?.zoomBy(factor, camera.getPose().principalPoint);
    },
    turnKitchen: angleDeg => viewRef.current?.camera.turnBy({ azimuthDeg: angleDeg, elevationDeg: 0 }),
    tiltKitchen: angleDeg => viewRef.current?.camera.turnBy({ azimuthDeg: 0, elevationDeg: angleDeg }),
    resetKitchen: () => viewRef.current?.resetView(),
  };
}
