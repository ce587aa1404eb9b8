import { getRenderSize } from '@patiowright/core';
import { Image, StyleSheet } from 'react-native';
import { PhotoFrame } from '../../components/render/PhotoFrame';
import { useCatalog } from '../../hooks/useCatalog';
import type { Insets, Size } from '../../scene/camera/types';
import { KitchenView } from '../../scene/view/KitchenView';
import type { KitchenViewProps } from '../../scene/view/types';
import type { LocalImage } from '../../services/files';
import { createPlacementGesture } from './createPlacementGesture';
import type { KitchenControls } from './kitchenControls';

/** The kitchen starts in the lower part of the photo, where the ground usually is. */
const MARGIN_FRACTIONS = { top: 0.38, side: 0.08, bottom: 0.12 };

type KitchenOverPhotoProps = Pick<KitchenViewProps, 'ref' | 'spec' | 'onReady'> & {
  photo: LocalImage;
  controls: KitchenControls;
};

function getInitialInsets({ width, height }: Size): Insets {
  const { top, side, bottom } = MARGIN_FRACTIONS;
  return { top: height * top, right: width * side, bottom: height * bottom, left: width * side };
}

export function KitchenOverPhoto({ photo, controls, ...viewProps }: KitchenOverPhotoProps) {
  const catalog = useCatalog();
  return (
    <PhotoFrame imageSize={getRenderSize(photo)}>
      {frameSize => (
        <>
          <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          <KitchenView
            {...viewProps}
            catalog={catalog}
            hasPatio={false}
            insets={getInitialInsets(frameSize)}
            gesture={createPlacementGesture(controls)}
          />
        </>
      )}
    </PhotoFrame>
  );
}
