import { toDegrees } from '@patiowright/core';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { KitchenControls } from './kitchenControls';

export function createPlacementGesture({ moveKitchen, scaleKitchen, turnKitchen }: KitchenControls): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('placement-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(event => moveKitchen({ x: event.changeX, y: event.changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(event => scaleKitchen(event.scaleChange));
  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .onChange(event => turnKitchen(toDegrees(event.rotationChange)));
  return Gesture.Simultaneous(pan, pinch, rotation);
}
