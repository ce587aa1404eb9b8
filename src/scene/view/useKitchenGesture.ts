import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { OrbitCamera } from '../camera/OrbitCamera';
import type { ScreenPoint } from '../camera/types';
import { startPanSession, type PanSession } from '../interaction/panSession';
import { pickSelection } from '../interaction/picking';
import type { DragHandlers } from '../interaction/types';
import type { KitchenViewProps } from './types';

type GetProps = () => KitchenViewProps;

const LONG_PRESS_DURATION_MS = 400;
const TOUCH_SLOP = 8;

/** The gestures are created once and read the latest `props`, so that a drag step reconfigures no native handler. */
export function useKitchenGesture(camera: OrbitCamera, props: KitchenViewProps): ComposedGesture {
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  return useMemo(() => createKitchenGesture(camera, () => propsRef.current), [camera]);
}

function createKitchenGesture(camera: OrbitCamera, getProps: GetProps): ComposedGesture {
  const tap = Gesture.Tap()
    .withTestId('kitchen-tap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart(event => {
      const { spec, catalog, onSelect } = getProps();
      onSelect?.(pickSelection({ spec, catalog, pose: camera.getPose() }, event));
    });
  const pinch = Gesture.Pinch()
    .withTestId('kitchen-pinch')
    .runOnJS(true)
    .onChange(event => camera.zoomBy(event.scaleChange, { x: event.focalX, y: event.focalY }));
  const pan = createPanGesture(camera, getProps, { isLongPress: false })
    .withTestId('kitchen-pan')
    .minDistance(TOUCH_SLOP);
  const longPressPan = createPanGesture(camera, getProps, { isLongPress: true })
    .withTestId('kitchen-long-press-pan')
    .activateAfterLongPress(LONG_PRESS_DURATION_MS);
  return Gesture.Simultaneous(pinch, Gesture.Race(tap, pan, longPressPan));
}

function createPanGesture(
  camera: OrbitCamera,
  getProps: GetProps,
  { isLongPress }: { isLongPress: boolean },
): PanGesture {
  // The worklets Babel plugin copies the variables that a gesture callback captures, so the callbacks share an object.
  const state: { touchPoint: ScreenPoint; session?: PanSession } = { touchPoint: { x: 0, y: 0 } };
  return Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(event => {
      state.touchPoint = { x: event.x, y: event.y };
      camera.stopInertia();
    })
    .onStart(() => {
      const { spec, catalog, selection } = getProps();
      const dragHandlers = getProps().dragHandlers && forwardDragHandlers(getProps);
      state.session = startPanSession(
        { spec, catalog, pose: camera.getPose() },
        { camera, touchPoint: state.touchPoint, isLongPress, selection, dragHandlers },
      );
    })
    .onChange(event => {
      const translation = { x: event.changeX, y: event.changeY };
      state.session?.applyChange({ point: event, translation, pointerCount: event.numberOfPointers });
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) {
        state.session?.completePan({ x: event.velocityX, y: event.velocityY });
      } else {
        state.session?.cancelPan?.();
      }
    });
}

/** A drag outlasts many renders, so each call goes to the handlers of the latest one. */
function forwardDragHandlers(getProps: GetProps): DragHandlers {
  return {
    onStart: target => getProps().dragHandlers?.onStart(target),
    onMove: (target, position) => getProps().dragHandlers?.onMove(target, position),
    onEnd: (target, position) => getProps().dragHandlers?.onEnd(target, position),
    onCancel: () => getProps().dragHandlers?.onCancel(),
  };
}
