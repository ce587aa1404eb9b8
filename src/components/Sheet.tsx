import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MAX_PANEL_WIDTH, SCREEN_PADDING, SPACING, type SpacingName } from '../constants/layout';
import { DURATIONS_MS } from '../constants/motion';
import { Divider } from './Divider';
import { Overlay } from './overlay/Overlay';
import { SheetBackground } from './overlay/SheetBackground';
import { SheetHeader, SheetHeaderContext, type SheetHeaderContent } from './overlay/SheetHeader';
import { useSheetHeight, type SheetHeightOptions } from './overlay/useSheetHeight';
import { useSwipeToClose } from './overlay/useSwipeToClose';
import { ToastSpacer } from './toast/ToastSpacer';

const ANIMATION = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };
const EXITING = SlideOutDown.duration(DURATIONS_MS.long);

type OpenSheetProps = SheetHeaderContent &
  SheetHeightOptions & {
    /** Without a backdrop, the screen behind the sheet stays usable. */
    hasBackdrop?: boolean;
    /** Set to false, together with `heightRatio`, when the content is a list that scrolls itself. */
    isScrollable?: boolean;
    isPadded?: boolean;
    gap?: SpacingName;
    /** Stays under the title while the content scrolls. */
    toolbar?: ReactNode;
    footer?: ReactNode;
    children: ReactNode;
  };

type SheetProps = OpenSheetProps & { isOpen: boolean };

/** A bottom sheet whose content is mounted only while `isOpen`. `onClose` is a request, which the owner may decline. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  hasBackdrop = true,
  isScrollable = true,
  isPadded = true,
  gap = 'medium',
  heightRatio,
  maxHeightRatio,
  onHeightChange,
  toolbar,
  footer,
  children,
  ...header
}: OpenSheetProps) {
  const insets = useSafeAreaInsets();
  const { height, isOverflowing, containsToast, setPartHeight, setContainerHeight } = useSheetHeight({
    heightRatio,
    maxHeightRatio,
    onHeightChange,
  });
  const snapPoints = useMemo(() => [height], [height]);
  const { sheetRef, requestClose } = useSwipeToClose(header.onClose);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.medium };

  return (
    <Overlay isModal={hasBackdrop} sheetHeight={height} containsToast={containsToast} onDismiss={header.onClose}>
      <SheetHeaderContext
        value={{ ...header, onLayout: event => setPartHeight('header', event.nativeEvent.layout.height) }}
      >
        <Animated.View
          role="dialog"
          aria-label={header.title}
          exiting={EXITING}
          pointerEvents="box-none"
          onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
          style={[styles.container, { maxWidth: hasBackdrop ? MAX_CONTENT_WIDTH : MAX_PANEL_WIDTH }]}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={snapPoints}
            topInset={insets.top}
            animationConfigs={ANIMATION}
            enableDynamicSizing={false}
            enablePanDownToClose
            enableOverDrag={false}
            // The library pads the content in proportion to this factor, even with over-drag disabled.
            overDragResistanceFactor={0}
            // Only the header drags the sheet, so that the content keeps its own scrolls, holds and drags.
            enableContentPanningGesture={false}
            handleComponent={SheetHeader}
            backgroundComponent={SheetBackground}
            onClose={requestClose}
          >
            <View onLayout={event => setPartHeight('toolbar', event.nativeEvent.layout.height)}>
              {toolbar ? <View style={[styles.padded, styles.toolbar]}>{toolbar}</View> : null}
            </View>
            {isScrollable ? (
              <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                <View
                  onLayout={event => setPartHeight('content', event.nativeEvent.layout.height)}
                  style={[styles.content, { gap: SPACING[gap] }, isPadded && styles.padded, !footer && bottomPadding]}
                >
                  {children}
                </View>
              </ScrollView>
            ) : (
              <View style={[styles.fixedContent, isPadded && styles.padded]}>{children}</View>
            )}
            <View onLayout={event => setPartHeight('footer', event.nativeEvent.layout.height)}>
              {footer && isOverflowing ? (
                <View style={styles.footerDivider}>
                  <Divider />
                </View>
              ) : null}
              {footer ? <View style={[styles.padded, styles.footer, bottomPadding]}>{footer}</View> : null}
            </View>
            {containsToast && <ToastSpacer />}
          </BottomSheet>
        </Animated.View>
      </SheetHeaderContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'center', width: '100%' },
  padded: { paddingHorizontal: SCREEN_PADDING },
  toolbar: { gap: SPACING.small, paddingTop: SPACING.xxsmall, paddingBottom: SPACING.small },
  content: { paddingTop: SPACING.xsmall, paddingBottom: SPACING.xsmall },
  fixedContent: { flex: 1 },
  footerDivider: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { gap: SPACING.small, paddingTop: SPACING.medium },
});
