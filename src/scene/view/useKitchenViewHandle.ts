import { getSectionPlacements } from '@patiowright/core';
import { useImperativeHandle, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { OrbitCamera } from '../camera/OrbitCamera';
import { FRONT_ANGLES, getDefaultAngles, getSideAngles, TOP_ANGLES } from '../camera/viewAngles';
import { findDropPosition } from '../interaction/drag';
import type { KitchenViewProps, SceneCaptures } from './types';

type HandleRefs = { containerRef: RefObject<View | null>; capturesRef: RefObject<SceneCaptures | null> };

/** Implements the view's `ref`. Attach the returned refs to the view's container and to its scene. */
export function useKitchenViewHandle(camera: OrbitCamera, { ref, spec, catalog }: KitchenViewProps): HandleRefs {
  const containerRef = useRef<View>(null);
  const capturesRef = useRef<SceneCaptures>(null);
  const windowOriginRef = useRef({ left: 0, top: 0 });

  useImperativeHandle(
    ref,
    () => ({
      camera,
      resetView: () => camera.frameKitchen(getDefaultAngles(spec)),
      showFrontView: () => camera.frameKitchen(FRONT_ANGLES),
      showTopView: () => camera.frameKitchen(TOP_ANGLES),
      showSectionSide(sectionId, side) {
        const placement = getSectionPlacements(spec).find(({ section }) => section.id === sectionId);
        const angles = placement && getSideAngles(placement, side, camera.getFinalPose());
        if (angles) {
          camera.frameKitchen(angles);
        }
      },
      findDropPosition(windowPoint, product) {
        // Measured here because no layout event follows a screen transition. Fabric calls back synchronously.
        containerRef.current?.measureInWindow((left, top) => {
          windowOriginRef.current = { left, top };
        });
        const { left, top } = windowOriginRef.current;
        return findDropPosition({ spec, catalog, pose: camera.getPose() }, product, {
          x: windowPoint.x - left,
          y: windowPoint.y - top,
        });
      },
      captureThumbnail: async () => capturesRef.current?.captureThumbnail() ?? null,
      captureOverlay: async () => capturesRef.current?.captureOverlay() ?? null,
    }),
    [camera, spec, catalog],
  );

  return { containerRef, capturesRef };
}
