import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DragIndicator } from '../../../components/DragIndicator';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/layout';
import { Elevation } from '../elevation/Elevation';
import type { WorkspaceProps } from '../useWorkspace';
import { ActionBar } from './ActionBar';
import { PanelSurface } from './PanelSurface';
import { SectionChips } from './SectionChips';
import { SelectionRow } from './SelectionRow';

const SWIPE_THRESHOLD: [number, number] = [-16, 16];

/** Swiping its top down hides the elevation and leaves the screen to the 3D view. */
export function EditingPanel({ workspace }: WorkspaceProps) {
  const { isPanelCollapsed, setIsPanelCollapsed } = workspace;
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
          <SectionChips workspace={workspace} />
        </View>
      </GestureDetector>
      {!isPanelCollapsed && <Elevation workspace={workspace} />}
      <View style={styles.controls}>
        <SelectionRow workspace={workspace} />
      </View>
      <ActionBar workspace={workspace} />
    </PanelSurface>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { gap: SPACING.xxsmall, paddingTop: SPACING.small },
});
