import type { Catalog, DesignSpec } from '@patiowright/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OrbitCamera } from '../camera/OrbitCamera';
import type { Viewport } from '../camera/types';
import { getDefaultAngles } from '../camera/viewAngles';
import { listSilhouetteBoxes } from '../kitchen/boxes';

type OrbitCameraOptions = {
  spec: DesignSpec;
  catalog: Catalog;
  viewport: Viewport;
  isVisible: boolean;
  isDragging: boolean;
  shouldKeepFraming: boolean;
};

export function useOrbitCamera(options: OrbitCameraOptions): OrbitCamera {
  const { spec, catalog, viewport, isVisible, isDragging, shouldKeepFraming } = options;
  const isAnimated = !useReducedMotion() && isVisible;
  const settings = useMemo(
    () => ({
      boxes: listSilhouetteBoxes(spec, catalog),
      viewport,
      defaultAngles: getDefaultAngles(spec),
      isAnimated,
      shouldKeepFraming,
    }),
    [spec, catalog, viewport, isAnimated, shouldKeepFraming],
  );
  const [camera] = useState(() => new OrbitCamera(settings));

  useLayoutEffect(() => {
    // Reframing during a drag would move the kitchen under the finger.
    if (!isDragging) {
      camera.updateSettings(settings);
    }
  }, [camera, settings, isDragging]);

  return camera;
}
