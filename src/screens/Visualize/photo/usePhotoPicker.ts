import { useState } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { useToast } from '../../../hooks/useToast';
import type { LocalImage } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';

export type PhotoSource = 'camera' | 'library';

export type PhotoPicker = {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  /** The source that the user asked for, as long as its permission is denied. */
  deniedSource: PhotoSource | null;
  dismissDenial: () => void;
  openSettings: () => void;
};

export function usePhotoPicker(onPicked: (photo: LocalImage) => void): PhotoPicker {
  const { imagePicker } = useServices();
  const { showToast } = useToast();
  const permissions = { camera: usePermission('camera'), library: usePermission('photos') };
  const [lastDeniedSource, setLastDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const isGranted = await permissions[source].requestPermission();
    setLastDeniedSource(isGranted ? null : source);
    if (!isGranted) {
      return;
    }
    try {
      const photo = await imagePicker.pickImage(source);
      if (photo) {
        onPicked(photo);
      }
    } catch {
      showToast({ message: 'We couldn’t open that photo. Try another one.', tone: 'error' });
    }
  }

  return {
    pickPhoto,
    deniedSource: lastDeniedSource && permissions[lastDeniedSource].status === 'denied' ? lastDeniedSource : null,
    dismissDenial: () => setLastDeniedSource(null),
    openSettings: permissions.camera.openSettings,
  };
}
