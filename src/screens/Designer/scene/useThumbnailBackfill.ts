import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { attachThumbnail } from '../../../store/thumbnails/attachThumbnail';
import type { Workspace } from '../useWorkspace';

/** Captures the thumbnail of a version that another screen saved. Call the result once the scene has drawn. */
export function useThumbnailBackfill({ editor: { designId }, viewRef }: Workspace): () => void {
  const dispatch = useAppDispatch();
  const [isSceneReady, setIsSceneReady] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isSceneReady && viewRef.current) {
        void dispatch(attachThumbnail(designId, viewRef.current.captureThumbnail));
      }
    }, [isSceneReady, designId, viewRef, dispatch]),
  );

  return () => setIsSceneReady(true);
}
