import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../../../hooks/useTransitionStyle';

type PanelSlotProps = { sheetHeight: number; children: ReactNode };

/** Holds the editing panel, or reserves the height of the docked sheet that takes its place. */
export function PanelSlot({ sheetHeight, children }: PanelSlotProps) {
  const transition = useTransitionStyle('opacity');
  const isCovered = sheetHeight > 0;
  return (
    <>
      <View style={{ height: sheetHeight }} />
      <Animated.View
        aria-hidden={isCovered}
        pointerEvents={isCovered ? 'none' : 'auto'}
        style={[transition, { opacity: Number(!isCovered) }, isCovered && styles.covered]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ covered: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
