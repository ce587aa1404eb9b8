import isEqual from 'fast-deep-equal';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import type { OrbitCamera } from '../camera/OrbitCamera';
import { getScreenDistance } from '../camera/projection';
import type { ScreenPoint } from '../camera/types';
import { createDrag, getDragPosition, type Drag } from './drag';
import { findDragHandleCenter } from './dragHandle';
import { pickSelection } from './picking';
import type { DragHandlers, DragTarget, KitchenSelection, ViewContext } from './types';

type PanChange = { point: ScreenPoint; translation: ScreenPoint; pointerCount: number };

/** What one pan gesture does, from its activation to its end. */
export type PanSession = {
  applyChange: (change: PanChange) => void;
  completePan: (velocity: ScreenPoint) => void;
  cancelPan?: () => void;
};

type PanStart = {
  camera: OrbitCamera;
  touchPoint: ScreenPoint;
  isLongPress: boolean;
  selection: KitchenSelection | null | undefined;
  dragHandlers: DragHandlers | undefined;
};

/** A pan drags the selected part, or any part after a long press. Every other pan moves the camera. */
export function startPanSession(context: ViewContext, start: PanStart): PanSession {
  const { camera, touchPoint, dragHandlers } = start;
  const target = findDragTarget(context, start);
  const drag = target && createDrag(context, target, touchPoint);
  return drag && dragHandlers ? startDragSession(drag, camera, dragHandlers) : startCameraSession(camera);
}

function findDragTarget(
  context: ViewContext,
  { touchPoint, isLongPress, selection }: PanStart,
): DragTarget | undefined {
  if (selection && selection.kind !== 'section') {
    const handleCenter = findDragHandleCenter(context, selection);
    if (handleCenter && getScreenDistance(handleCenter, touchPoint) <= MIN_TOUCH_SIZE / 2) {
      return selection;
    }
  }
  const touched = pickSelection(context, touchPoint);
  return touched && touched.kind !== 'section' && (isLongPress || isEqual(touched, selection)) ? touched : undefined;
}

function startDragSession(initialDrag: Drag, camera: OrbitCamera, handlers: DragHandlers): PanSession {
  let drag = initialDrag;
  handlers.onStart(drag.target);
  return {
    applyChange({ point }) {
      const position = getDragPosition(camera.getPose(), drag, point);
      if (!isEqual(position, drag.position)) {
        drag = { ...drag, position };
        handlers.onMove(drag.target, position);
      }
    },
    completePan: () => handlers.onEnd(drag.target, drag.position),
    cancelPan: handlers.onCancel,
  };
}

function startCameraSession(camera: OrbitCamera): PanSession {
  // Two fingers rarely lift together, and the one that remains must not turn the view.
  let isMultiTouch = false;
  return {
    applyChange({ translation, pointerCount }) {
      isMultiTouch ||= pointerCount > 1;
      if (isMultiTouch) {
        camera.panBy(translation);
      } else {
        camera.orbitBy(translation);
      }
    },
    completePan(velocity) {
      if (!isMultiTouch) {
        camera.startInertia(velocity);
      }
    },
  };
}
