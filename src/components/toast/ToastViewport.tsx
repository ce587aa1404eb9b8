import { useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { OverlayStackContext } from '../overlay/overlayStack';

const BOTTOM_BAR_HEIGHT = CONTROL_HEIGHT + 2 * SPACING.medium;
/** Above a taller sheet, a toast's action would be out of the thumb's reach, so the toast overlaps the sheet. */
const MAX_CLEARED_SHEET_RATIO = 0.72;

/** Positions a toast above the keyboard, the bottom bar and any open sheet. */
export function ToastViewport({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const overlays = useContext(OverlayStackContext);

  const sheetHeight = Math.max(0, ...overlays.map(overlay => overlay.sheetHeight));
  const shouldClearSheet = sheetHeight > 0 && sheetHeight <= windowHeight * MAX_CLEARED_SHEET_RATIO;
  const hasBottomBar = sheetHeight === 0 || overlays.some(overlay => overlay.hasFooter);
  const bottomBarHeight = hasBottomBar ? BOTTOM_BAR_HEIGHT : 0;
  const clearance = shouldClearSheet ? sheetHeight : insets.bottom + bottomBarHeight;

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <KeyboardSafeView>
        <View collapsable={false} style={[styles.layer, styles.column, { paddingTop: insets.top }]}>
          {children}
          <View style={[styles.spacer, { height: clearance + SPACING.medium }]} />
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SCREEN_PADDING },
  spacer: { flexShrink: 1, width: 0 },
});
