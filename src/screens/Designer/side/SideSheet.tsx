import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ComponentProps } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';
import { BottomBar } from '../../../components/BottomBar';
import { SideCard } from '../../../components/design/SideCard';
import { SheetHeader, SheetHeaderContext } from '../../../components/overlay/SheetHeader';
import { useAndroidBackButton } from '../../../components/overlay/useAndroidBackButton';
import type { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { DURATIONS_MS } from '../../../constants/motion';

const ENTERING = FadeInDown.duration(DURATIONS_MS.medium);
const EXITING = FadeOutDown.duration(DURATIONS_MS.medium);

export type SideSheetProps = Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'hasBackdrop'>;

/** Takes the place of the side panel. It is as tall as the panel, unless `heightRatio` of the window is less. */
export function SideSheet({
  isScrollable = true,
  gap = 'medium',
  heightRatio = 1,
  onHeightChange,
  toolbar,
  footer,
  children,
  ...header
}: SideSheetProps) {
  const maxHeight = useWindowDimensions().height * heightRatio;
  const swipeDown = Gesture.Fling().runOnJS(true).direction(Directions.DOWN).onStart(header.onClose);
  useAndroidBackButton(useIsFocused(), header.onClose);

  const emitHeight = useEffectEvent((height: number) => onHeightChange?.(height));
  useEffect(() => {
    emitHeight(maxHeight);
    return () => emitHeight(0);
  }, [maxHeight]);

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} pointerEvents="box-none" style={styles.column}>
      <SideCard
        role="dialog"
        aria-label={header.title}
        onAccessibilityEscape={header.onClose}
        style={[styles.card, { maxHeight }]}
      >
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false}>
            <SheetHeaderContext value={header}>
              <SheetHeader />
            </SheetHeaderContext>
          </View>
        </GestureDetector>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {isScrollable ? (
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            <Column gap={gap} style={styles.content}>
              {children}
            </Column>
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <BottomBar>{footer}</BottomBar> : null}
      </SideCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'flex-end' },
  card: { flex: 1 },
  toolbar: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.small },
  content: { padding: SCREEN_PADDING, paddingTop: SPACING.xsmall },
});
