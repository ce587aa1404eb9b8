import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useOverlayEntry } from '../../../components/overlay/overlayStack';
import { useTransitionStyle } from '../../../hooks/useTransitionStyle';
import { SUMMARY_HEIGHT } from '../scene/DesignSummary';

type PanelSlotProps = { sheetHeight: number; children: ReactNode };

/** Holds the editing panel, or reserves the height of the docked sheet that takes its place. */
export function PanelSlot({ sheetHeight, children }: PanelSlotProps) {
  const transition = useTransitionStyle('opacity');
  const [panelHeight, setPanelHeight] = useState(0);
  const isCovered = sheetHeight > 0;
  // Registered like a sheet, so that toasts clear the panel and the running price above it.
  useOverlayEntry({
    isVisible: useIsFocused() && !isCovered,
    isModal: false,
    sheetHeight: panelHeight + SUMMARY_HEIGHT,
  });

  return (
    <>
      <View style={{ height: sheetHeight }} />
      <Animated.View
        aria-hidden={isCovered}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        style={[transition, { opacity: Number(!isCovered) }, isCovered && styles.covered]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  covered: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
