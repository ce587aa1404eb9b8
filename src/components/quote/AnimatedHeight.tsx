import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/motion';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';

/** Eases to the height of its children, so that the content below slides when they change. */
export function AnimatedHeight({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);
  const transition = useTransitionStyle('height');
  return (
    <Animated.View style={[styles.frame, transition, { height, transitionDuration: DURATIONS_MS.medium }]}>
      <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.content}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // An absolute view is measured without the frame's height as a limit.
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
