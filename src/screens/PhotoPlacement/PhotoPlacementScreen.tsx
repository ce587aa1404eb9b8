import { useRef, useState } from 'react';
import { DesignErrorState } from '../../components/design/DesignErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import type { ScreenProps } from '../../navigation/routes';
import type { KitchenViewHandle } from '../../scene/view/types';
import { createKitchenControls } from './kitchenControls';
import { KitchenOverPhoto } from './KitchenOverPhoto';
import { PlacementFooter } from './PlacementFooter';
import { useRenderUpload } from './useRenderUpload';

export function PhotoPlacementScreen({ navigation, route }: ScreenProps<'PhotoPlacement'>) {
  const { designId, photo } = route.params;
  const { design, query } = useLocalDesign(designId);
  const viewRef = useRef<KitchenViewHandle>(null);
  const [controls] = useState(() => createKitchenControls(viewRef));
  const [isSceneReady, setIsSceneReady] = useState(false);
  const upload = useRenderUpload({ designId, photo, viewRef });

  const header = (
    <ScreenHeader
      title="Place your kitchen"
      subtitle="Drag, pinch and twist it"
      onBack={navigation.goBack}
      actions={<IconButton icon="restore" label="Reset placement" onPress={controls.resetKitchen} />}
    />
  );

  // Visualize has loaded the design, so it is missing only after it was deleted.
  if (!design) {
    return (
      <Screen header={header}>
        <DesignErrorState query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      isFullWidth
      header={header}
      footer={<PlacementFooter design={design} controls={controls} upload={upload} isSceneReady={isSceneReady} />}
    >
      <KitchenOverPhoto
        ref={viewRef}
        photo={photo}
        spec={design.spec}
        controls={controls}
        onReady={() => setIsSceneReady(true)}
      />
    </Screen>
  );
}
