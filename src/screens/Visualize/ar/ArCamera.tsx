import type { DesignSpec } from '@patiowright/core';
import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useCatalog } from '../../../hooks/useCatalog';
import { useServices } from '../../../services/ServicesContext';
import { ArCoaching } from './ArCoaching';
import { ArControls } from './ArControls';
import { createArGesture } from './createArGesture';
import { Reticle } from './Reticle';
import { useArSession } from './useArSession';

export function ArCamera({ spec }: { spec: DesignSpec }) {
  const { CameraView } = useServices().ar;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const catalog = useCatalog();
  const session = useArSession(spec);
  const isAiming = session.phase === 'findingGround' || session.phase === 'readyToPlace';

  return (
    <View style={[styles.camera, { backgroundColor: colors.scene }]}>
      <Suspense>
        <CameraView {...session.viewProps} spec={spec} catalog={catalog} />
      </Suspense>
      <GestureDetector gesture={createArGesture(session)}>
        <View
          accessible
          role="img"
          aria-label="Camera view"
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.touchArea]}
        >
          {isAiming && <Reticle hasGround={session.phase === 'readyToPlace'} />}
        </View>
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: insets.bottom }]}>
        <ArCoaching phase={session.phase} spec={spec} />
        <ArControls session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  touchArea: { alignItems: 'center', justifyContent: 'center' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
});
