import { lazy, memo, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebGLRenderer } from 'three';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../services/ServicesContext';
import type { SceneContentProps } from './SceneContent';

// Evaluating three takes a noticeable time on a phone, so the modules that import it load on first use.
const SceneContent = lazy(async () => ({ default: (await import('./SceneContent')).SceneContent }));

async function createRenderer(parameters: object): Promise<WebGLRenderer> {
  const { KitchenRenderer } = await import('../three/KitchenRenderer');
  return new KitchenRenderer(parameters);
}

/** An edit reaches the scene through `frameSource`, and changes no prop unless it changes the finishes. */
export const KitchenCanvas = memo(PlainKitchenCanvas);

function PlainKitchenCanvas({ capturesRef, isPaused, ...props }: SceneContentProps & { isPaused?: boolean }) {
  const { Canvas } = useServices().graphics;
  // iOS runs no GL calls while the app is inactive, so a frame or a capture could block the JavaScript thread.
  const isAppActive = useIsAppActive();

  return (
    <View style={styles.canvas}>
      <ErrorBoundary onError={props.onError}>
        <Suspense>
          <Canvas gl={createRenderer} frameloop={isAppActive && !isPaused ? 'demand' : 'never'}>
            <Suspense>
              <SceneContent {...props} capturesRef={isAppActive ? capturesRef : null} />
            </Suspense>
          </Canvas>
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native Canvas has its own touch responder, which would compete with the view's gestures.
  canvas: { flex: 1, pointerEvents: 'none' },
});
