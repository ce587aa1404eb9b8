import { useState, type RefObject } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { KitchenViewHandle } from '../../scene/view/types';
import type { LocalFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useCreateRenderMutation } from '../../store/api/rendersApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

type RenderUploadOptions = { designId: string; photo: LocalFile; viewRef: RefObject<KitchenViewHandle | null> };

export type RenderUpload = {
  /** From 0 to 1, or null while nothing is being sent. */
  progress: number | null;
  errorMessage: string | null;
  /** Sends the photo and the kitchen as it is placed, then returns to the gallery. */
  startUpload: (version: number) => Promise<void>;
};

export function useRenderUpload({ designId, photo, viewRef }: RenderUploadOptions): RenderUpload {
  const navigation = useAppNavigation();
  // One id for every attempt, so that a retry after a lost reply starts no second render.
  const [id] = useState(useServices().createUuid);
  const [createRender] = useCreateRenderMutation();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startUpload(version: number): Promise<void> {
    setProgress(0);
    setErrorMessage(null);
    try {
      const overlay = await viewRef.current?.captureOverlay();
      if (!overlay) {
        throw new Error('captureOverlay returned no image');
      }
      await createRender({ id, designId, version, photo, overlay, onProgress: setProgress }).unwrap();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setProgress(null);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return { progress, errorMessage, startUpload };
}
