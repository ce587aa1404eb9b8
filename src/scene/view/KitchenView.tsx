import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DimensionOverlay } from './DimensionOverlay';
import { DragHandle } from './DragHandle';
import { KitchenCanvas } from './KitchenCanvas';
import { SceneStatusOverlay } from './SceneStatusOverlay';
import type { KitchenViewProps } from './types';
import { useKitchenGesture } from './useKitchenGesture';
import { useKitchenViewHandle } from './useKitchenViewHandle';
import { useOrbitCamera } from './useOrbitCamera';
import { useSceneStatus } from './useSceneStatus';
import { useViewLayout } from './useViewLayout';

/**
 * An interactive 3D view of a design, which fills its parent. Resizing it reallocates the GL buffers, so keep its size
 * fixed and pass `insets` for the controls and sheets that cover it.
 */
export function KitchenView(props: KitchenViewProps) {
  const { spec, catalog, selection, dragPreview, dragHandlers, insets, hasPatio = true } = props;
  const { colors } = useAppTheme();
  const { size, viewport, updateLayout } = useViewLayout(insets);
  const { status, reportFrame, reportError, retryLoading } = useSceneStatus(props.onReady);
  const isVisible = status === 'ready';
  // Without a patio the kitchen stands on an image behind the view, and must stay on its spot when both are resized.
  const shouldKeepFraming = isVisible && !hasPatio;
  const camera = useOrbitCamera({
    spec,
    catalog,
    viewport,
    isVisible,
    isDragging: Boolean(dragPreview),
    shouldKeepFraming,
  });
  const gesture = useKitchenGesture(camera, props);
  const { containerRef, capturesRef } = useKitchenViewHandle(camera, props);
  const draggableSelection = dragHandlers && selection?.kind !== 'section' ? selection : null;

  return (
    <View
      ref={containerRef}
      onLayout={updateLayout}
      style={[styles.fill, hasPatio && { backgroundColor: colors.scene }]}
    >
      {status !== 'failed' && (
        <GestureDetector gesture={props.gesture ?? gesture}>
          <View
            accessible
            role="img"
            aria-label="3D view of the kitchen"
            aria-busy={!isVisible}
            collapsable={false}
            style={styles.fill}
          >
            <KitchenCanvas
              viewProps={props}
              camera={camera}
              size={size}
              viewport={viewport}
              capturesRef={capturesRef}
              onFrame={reportFrame}
              onError={reportError}
            />
            {dragPreview && <DimensionOverlay camera={camera} catalog={catalog} dragPreview={dragPreview} />}
            {isVisible && !dragPreview && draggableSelection && (
              <DragHandle camera={camera} spec={spec} catalog={catalog} target={draggableSelection} />
            )}
          </View>
        </GestureDetector>
      )}
      {!isVisible && <SceneStatusOverlay hasFailed={status === 'failed'} insets={insets} onRetry={retryLoading} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
