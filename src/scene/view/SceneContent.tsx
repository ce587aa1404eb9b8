import { useFrame, useThree } from '@react-three/fiber';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { useServices } from '../../services/ServicesContext';
import type { OrbitCamera } from '../camera/OrbitCamera';
import type { Size, Viewport } from '../camera/types';
import { describeKitchen } from '../kitchen/describeKitchen';
import { captureOverlay, captureThumbnail } from '../three/capture';
import type { KitchenViewProps, SceneCaptures } from './types';
import { useKitchenRenderer } from './useKitchenRenderer';
import { useKitchenScene } from './useKitchenScene';
import { useSceneAppearance } from './useSceneAppearance';

export type SceneContentProps = {
  viewProps: KitchenViewProps;
  camera: OrbitCamera;
  size: Size;
  viewport: Viewport;
  capturesRef: Ref<SceneCaptures>;
  onFrame: () => void;
  onError: (error: unknown) => void;
};

/** The first frame after an idle period reports the length of that period, which would skip an animation. */
const MAX_FRAME_DURATION_MS = 34;
/** A positive priority stops react-three-fiber from rendering its own, empty scene. */
const MANUAL_RENDER_PRIORITY = 1;

/** Draws the kitchen from inside a react-three-fiber Canvas, one frame for each change. */
export function SceneContent({ viewProps, camera, size, viewport, capturesRef, onFrame, onError }: SceneContentProps) {
  const { spec, catalog, dragPreview } = viewProps;
  const { graphics } = useServices();
  const invalidate = useThree(state => state.invalidate);
  const renderer = useKitchenRenderer();
  const scene = useKitchenScene(spec.finishes, catalog, onError);
  const appearance = useSceneAppearance(viewProps);
  const visibleSpec = dragPreview?.spec ?? spec;
  const draggedItemId = dragPreview?.target.kind === 'item' ? dragPreview.target.itemId : undefined;
  const nodes = useMemo(
    () => describeKitchen(visibleSpec, catalog, draggedItemId),
    [visibleSpec, catalog, draggedItemId],
  );

  useEffect(() => invalidate());
  useEffect(() => camera.subscribe(invalidate), [camera, invalidate]);

  useFrame((_state, elapsedSeconds) => {
    if (!scene) {
      return;
    }
    try {
      camera.advanceMotion(Math.min(elapsedSeconds * millisecondsInSecond, MAX_FRAME_DURATION_MS));
      scene.setNodes(nodes);
      scene.setView({ size, viewport, pose: camera.getPose(), ...appearance });
      renderer.render(scene.root, scene.camera);
      onFrame();
    } catch (error) {
      onError(error);
    }
  }, MANUAL_RENDER_PRIORITY);

  useImperativeHandle(capturesRef, () => {
    const context = scene && { renderer, scene, graphics, spec, catalog, invalidate };
    return {
      captureThumbnail: async () => (context ? captureThumbnail(context) : null),
      captureOverlay: async () => (context ? captureOverlay(context, camera.getPose(), size) : null),
    };
  });

  return null;
}
