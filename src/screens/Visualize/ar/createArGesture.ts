import { toDegrees } from '@patiowright/core';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { ArSession } from './useArSession';

/** There is no pinch, so the kitchen stays at full size. */
export function createArGesture({ phase, placeKitchen, moveKitchen, turnKitchen }: ArSession): ComposedGesture {
  const tap = Gesture.Tap()
    .withTestId('ar-tap')
    .runOnJS(true)
    .enabled(phase === 'readyToPlace')
    .onStart(placeKitchen);
  const pan = Gesture.Pan()
    .withTestId('ar-pan')
    .runOnJS(true)
    .enabled(phase === 'placed')
    .maxPointers(1)
    .onChange(event => moveKitchen({ x: event.changeX, y: event.changeY }));
  const rotation = Gesture.Rotation()
    .withTestId('ar-rotation')
    .runOnJS(true)
    .enabled(phase === 'placed')
    .onChange(event => turnKitchen(-toDegrees(event.rotationChange)));
  return Gesture.Simultaneous(tap, pan, rotation);
}
