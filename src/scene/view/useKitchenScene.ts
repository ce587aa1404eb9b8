import type { Catalog, Finishes } from '@patiowright/core';
import { useThree } from '@react-three/fiber';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { createKitchenScene, type KitchenScene } from '../three/KitchenScene';

/** Returns undefined until the scene and its first finishes have loaded. */
export function useKitchenScene(
  finishes: Finishes,
  catalog: Catalog,
  onError: (error: unknown) => void,
): KitchenScene | undefined {
  const { graphics } = useServices();
  const invalidate = useThree(state => state.invalidate);
  const [pendingScene] = useState(() => createKitchenScene(graphics.loadTexture));
  const [loadedScene, setLoadedScene] = useState<KitchenScene>();

  useEffect(() => {
    async function loadFinishes(): Promise<void> {
      const scene = await pendingScene;
      await scene.setFinishes(finishes, catalog);
      if (isCurrent) {
        setLoadedScene(scene);
        invalidate();
      }
    }

    let isCurrent = true;
    loadFinishes().catch(onError);
    return () => {
      isCurrent = false;
    };
  }, [pendingScene, finishes, catalog, invalidate, onError]);

  return loadedScene;
}
