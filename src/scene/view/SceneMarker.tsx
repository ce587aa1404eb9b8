import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BORDER_WIDTH, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ScreenPoint } from '../camera/types';

type SceneMarkerProps = { center: ScreenPoint; color: ColorName; testID?: string; children: ReactNode };

/** Larger than any marker, so that one can be centered without being measured. */
const FRAME_SIZE = 96;

/** A pill over a point of the scene. Touches pass through it to the view's gestures. */
export function SceneMarker({ center, color, testID, children }: SceneMarkerProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.frame, { transform: [{ translateX: center.x }, { translateY: center.y }] }]}>
      <View testID={testID} style={[styles.pill, { backgroundColor: colors[color], borderColor: colors.surface }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_SIZE / 2,
    top: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: SPACING.xsmall,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
    boxShadow: SHADOWS.control,
  },
});
