import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

/** Covers its parent. It takes no children, because each render of a GestureDetector reconfigures its native handlers. */
export const GestureSurface = memo(PlainGestureSurface);

function PlainGestureSurface({ gesture }: { gesture: ComposedGesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
