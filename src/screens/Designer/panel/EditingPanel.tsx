import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DragIndicator } from '../../../components/DragIndicator';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/layout';
import { Elevation } from '../elevation/Elevation';
import type { ControlsProps } from '../useWorkspaceControls';
import { ActionBar } from './ActionBar';
import { PanelSurface } from './PanelSurface';
import { SectionChips } from './SectionChips';
import { SelectionRow } from './SelectionRow';

const SWIPE_THRESHOLD: [number, number] = [-16, 16];

/** Swiping its top down hides the elevation and leaves the screen to the 3D view. */
export function EditingPanel({ controls }: ControlsProps) {
  const { isPanelCollapsed, setIsPanelCollapsed } = controls;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SWIPE_THRESHOLD)
    .failOffsetX(SWIPE_THRESHOLD)
    .onEnd(event => setIsPanelCollapsed(event.translationY > 0));

  return (
    <PanelSurface>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={[styles.controls, styles.header]}>
          <DragIndicator />
          <SectionChips controls={controls} />
        </View>
      </GestureDetector>
      {!isPanelCollapsed && <Elevation controls={controls} />}
      <View style={styles.controls}>
        <SelectionRow controls={controls} />
      </View>
      <ActionBar controls={controls} />
    </PanelSurface>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { gap: SPACING.xxsmall, paddingTop: SPACING.small },
});
