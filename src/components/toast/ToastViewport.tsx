import { useContext, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { OverlayStackContext } from '../overlay/overlayStack';

/** The space between a toast and what is below it. */
export const TOAST_GAP = SPACING.medium;
const BOTTOM_BAR_HEIGHT = CONTROL_HEIGHT + 2 * SPACING.medium;

/** Positions a toast clear of the keyboard, the bottom bar and the content of any open sheet or dialog. */
export function ToastViewport({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const overlays = useContext(OverlayStackContext);
  const sheetHeights = overlays.filter(overlay => !overlay.containsToast).map(overlay => overlay.sheetHeight ?? 0);
  const isInsideSheet = overlays.at(-1)?.containsToast;
  const freeArea: ViewStyle = {
    justifyContent: overlays.some(overlay => overlay.isCentered) ? 'flex-start' : 'flex-end',
    paddingTop: insets.top + SPACING.small,
    marginRight: Math.max(0, ...overlays.map(overlay => overlay.rightInset ?? 0)),
    paddingBottom: isInsideSheet ? insets.bottom : Math.max(insets.bottom + BOTTOM_BAR_HEIGHT, ...sheetHeights),
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <KeyboardSafeView>
        <View collapsable={false} style={[styles.layer, styles.column, freeArea]}>
          {children}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  column: { flex: 1, alignItems: 'center', marginBottom: TOAST_GAP, paddingHorizontal: SCREEN_PADDING },
});
