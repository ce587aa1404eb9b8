import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { DragStep } from '../drag/DragController';
import type { Workspace } from '../useWorkspace';
import type { ElevationScroller } from './ElevationScroller';
import type { ElevationLayout } from './layout';

export type ElevationContext = { workspace: Workspace; layout: ElevationLayout; scroller: ElevationScroller };

/** Below the scroll view's own threshold, so that a drag on a part moves the part. */
const DRAG_THRESHOLD = 4;

/** `createStep` receives the distance dragged along the section. */
export function useDragGesture(
  { workspace, layout, scroller }: ElevationContext,
  testId: string,
  createStep: (shiftIn: number) => DragStep,
): PanGesture {
  const { editor, selection, drag } = workspace;
  const { windowX } = layout.viewport;
  const startDrag = useStableCallback((touchX: number) => {
    selection.selectTarget(createStep(0).target);
    scroller.startPan(touchX, shiftX => drag.updateDrag(createStep(shiftX * layout.inchesPerPoint)));
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .enabled(!editor.isReadOnly)
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onBegin(event => scroller.recordTouchStart(event.absoluteX - windowX))
        .onStart(event => startDrag(event.absoluteX - windowX))
        .onUpdate(event => scroller.updatePan(event.absoluteX - windowX))
        .onEnd((_event, isReleased) => {
          scroller.endPan();
          drag.endDrag({ isReleased });
        }),
    [testId, editor.isReadOnly, windowX, scroller, drag, startDrag],
  );
}
