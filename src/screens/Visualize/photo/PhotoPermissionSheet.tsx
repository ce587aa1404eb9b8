import { PermissionDeniedState } from '../../../components/PermissionDeniedState';
import { Sheet } from '../../../components/Sheet';
import type { PhotoPicker } from './usePhotoPicker';

const EXPLANATIONS = {
  camera: {
    icon: 'camera-off-outline',
    title: 'Turn on the camera to take a photo',
    message: 'Patiowright uses the camera only to take a photo of your yard.',
    otherSource: 'library',
    otherLabel: 'Choose a photo instead',
  },
  library: {
    icon: 'image-off-outline',
    title: 'Allow photos to choose one',
    message: 'Patiowright uses only the photo of your yard that you choose.',
    otherSource: 'camera',
    otherLabel: 'Take a photo instead',
  },
} as const;

export function PhotoPermissionSheet({ picker }: { picker: PhotoPicker }) {
  if (!picker.deniedSource) {
    return null;
  }
  const { otherSource, otherLabel, ...explanation } = EXPLANATIONS[picker.deniedSource];
  return (
    <Sheet isOpen isPadded={false} title="Permission needed" onClose={picker.dismissDenial}>
      <PermissionDeniedState
        {...explanation}
        isInline
        alternative={{ label: otherLabel, onPress: () => picker.pickPhoto(otherSource) }}
        onOpenSettings={picker.openSettings}
      />
    </Sheet>
  );
}
