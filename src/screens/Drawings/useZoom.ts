import type { DrawingSize } from '@patiowright/core';
import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { applyPan, applyPinch, NO_ZOOM, type Zoom } from './zoom';

type ZoomControls = { zoom: Zoom; isZoomed: boolean; gesture: ComposedGesture; toggleZoom: () => void };

/** The frame grows with the drawing, so the dimensions above and below it stay in view. */
const BUTTON_ZOOM: Zoom = { ...NO_ZOOM, scale: 2, heightScale: 2 };
/** Below the thresholds of the scroll view and the back swipe, so that a drag on a zoomed drawing moves the drawing. */
const PAN_THRESHOLD = 4;

export function useZoom(viewTitle: string, { width, height }: DrawingSize): ZoomControls {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isZoomed = zoom.scale > 1;

  const gesture = useMemo(() => {
    const frame = { width, height };
    const pinch = Gesture.Pinch()
      .withTestId(`pinch-${viewTitle}`)
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => {
        setZoom(current => applyPinch(current, { scaleChange, focus: { x: focalX, y: focalY } }, frame));
      });
    // Until the drawing is zoomed, a drag scrolls the screen.
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .minDistance(PAN_THRESHOLD)
      .averageTouches(true)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => setZoom(current => applyPan(current, { x: changeX, y: changeY }, frame)));
    return Gesture.Simultaneous(pinch, pan);
  }, [viewTitle, width, height, isZoomed]);

  return { zoom, isZoomed, gesture, toggleZoom: () => setZoom(isZoomed ? NO_ZOOM : BUTTON_ZOOM) };
}
