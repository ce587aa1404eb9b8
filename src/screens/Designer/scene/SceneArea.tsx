import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIDE_CARD_OUTER_WIDTH, useSideCardBottomMargin } from '../../../components/design/SideCard';
import { Column } from '../../../components/Stack';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { useFontScale } from '../../../hooks/useFontScale';
import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';
import type { ControlsProps } from '../useWorkspaceControls';
import { DesignerScene } from './DesignerScene';
import { DesignSummary, SUMMARY_HEIGHT } from './DesignSummary';

type SceneAreaProps = ControlsProps & {
  /** Floats over the top of the scene while there is room. */
  children: ReactNode;
};

/** The controls at the top stand in the corners, so the kitchen may reach into their row. */
const FRAME_INSETS = { top: 36, bottom: 44 };
const MIN_HEIGHT_FOR_CONTROLS = MIN_TOUCH_SIZE + SUMMARY_HEIGHT;

/** The space that the header and the panel leave, in which the camera frames the kitchen. */
export function SceneArea({ controls, children }: SceneAreaProps) {
  const { height: windowHeight } = useWindowDimensions();
  const isLandscape = useIsLandscapeWindow();
  const fontScale = useFontScale();
  const marginBottom = useSideCardBottomMargin();
  const [areaHeight, setAreaHeight] = useState(windowHeight / 2);
  const hasRoom = areaHeight >= MIN_HEIGHT_FOR_CONTROLS;
  // Without room the kitchen stays large behind the sheet or panel, ready for a product dragged out of the catalog.
  const framedHeight = hasRoom ? areaHeight : windowHeight / 2;
  const topInset = controls.sheet?.kind === 'ask' ? 0 : FRAME_INSETS.top;
  const rightInset = isLandscape ? SIDE_CARD_OUTER_WIDTH : 0;

  return (
    <>
      {/* The canvas keeps one size under the panel, the sheets and the keyboard, since resizing it is slow. */}
      <View style={[styles.canvas, { height: windowHeight }]}>
        <DesignerScene
          controls={controls}
          insets={{
            top: hasRoom ? topInset : areaHeight,
            right: rightInset,
            bottom: windowHeight - framedHeight + FRAME_INSETS.bottom * fontScale,
          }}
        />
      </View>
      <View
        onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
        style={[styles.area, isLandscape && { marginBottom }]}
      >
        <Column isFlexible gap="small" style={styles.controls}>
          {hasRoom && children}
        </Column>
        <DesignSummary controls={controls} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, right: 0 },
  area: {
    flex: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xsmall,
    paddingBottom: SPACING.small,
    pointerEvents: 'box-none',
  },
  controls: { pointerEvents: 'box-none' },
});
