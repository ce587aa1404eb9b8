import type { DrawingSize } from '@patiowright/core';
import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { applyPan, applyPinch, NO_ZOOM, type Zoom } from './zoom';

type ZoomControls = { zoom: Zoom; isZoomed: boolean; gesture: ComposedGesture; toggleZoom: () => void };

const BUTTON_ZOOM_SCALE = 2;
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

  function toggleZoom(): void {
    // The lower part of a view holds its dimension chains, so the button zooms in on the top.
    const pinch = { scaleChange: BUTTON_ZOOM_SCALE, focus: { x: width / 2, y: 0 } };
    setZoom(isZoomed ? NO_ZOOM : applyPinch(NO_ZOOM, pinch, { width, height }));
  }

  return { zoom, isZoomed, gesture, toggleZoom };
}
