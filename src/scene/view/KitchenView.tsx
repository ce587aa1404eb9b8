import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DimensionOverlay } from './DimensionOverlay';
import { DragHandle } from './DragHandle';
import { GestureSurface } from './GestureSurface';
import { KitchenCanvas } from './KitchenCanvas';
import { SceneStatusOverlay } from './SceneStatusOverlay';
import type { KitchenViewProps } from './types';
import { useFrameSource } from './useFrameSource';
import { useKitchenGesture } from './useKitchenGesture';
import { useKitchenViewHandle } from './useKitchenViewHandle';
import { useOrbitCamera } from './useOrbitCamera';
import { useSceneAppearance } from './useSceneAppearance';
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
  // Without a patio the kitchen stands on an image behind the view, and must keep its position when both are resized.
  const shouldKeepFraming = isVisible && !hasPatio;
  const camera = useOrbitCamera({
    spec,
    catalog,
    viewport,
    isVisible,
    isDragging: Boolean(dragPreview),
    shouldKeepFraming,
  });
  const appearance = useSceneAppearance(props);
  const frameSource = useFrameSource({
    ...appearance,
    size,
    viewport,
    spec,
    visibleSpec: dragPreview?.spec ?? spec,
    draggedItemId: dragPreview?.target.kind === 'item' ? dragPreview.target.itemId : undefined,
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
        <View
          accessible
          role="img"
          aria-label="3D view of the kitchen"
          aria-busy={!isVisible}
          collapsable={false}
          style={styles.fill}
        >
          <KitchenCanvas
            frameSource={frameSource}
            finishes={spec.finishes}
            catalog={catalog}
            camera={camera}
            isPaused={props.isPaused}
            capturesRef={capturesRef}
            onFrame={reportFrame}
            onError={reportError}
          />
          {dragPreview && <DimensionOverlay camera={camera} catalog={catalog} dragPreview={dragPreview} size={size} />}
          {isVisible && !dragPreview && draggableSelection && (
            <DragHandle camera={camera} spec={spec} catalog={catalog} target={draggableSelection} />
          )}
          <GestureSurface gesture={props.gesture ?? gesture} />
        </View>
      )}
      {!isVisible && <SceneStatusOverlay hasFailed={status === 'failed'} insets={insets} onRetry={retryLoading} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
