import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/motion';
import { useAppTheme } from '../../hooks/useAppTheme';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { useOverlayEntry, type OverlayArea } from './overlayStack';
import { useAndroidBackButton } from './useAndroidBackButton';

const BACKDROP_ENTERING = FadeIn.duration(DURATIONS_MS.medium);
const BACKDROP_EXITING = FadeOut.duration(DURATIONS_MS.medium);

type OverlayProps = OverlayArea & { isModal: boolean; onDismiss: () => void; children: ReactNode };

/** A layer above the navigator. It hides, keeping its state, while another screen covers the one that owns it. */
export function Overlay({ isModal, onDismiss, children, ...area }: OverlayProps) {
  const { colors } = useAppTheme();
  const isVisible = useIsFocused();
  const { isCovered } = useOverlayEntry({ ...area, isVisible, isModal });
  useAndroidBackButton(isVisible, onDismiss);
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, which would then cover the overlay.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // A Paper portal renders under its host, outside the owning screen's contexts.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  return (
    <Portal>
      <View
        aria-hidden={!isVisible || isCovered}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[styles.layer, !isVisible && styles.hidden]}
      >
        {isModal && (
          <Animated.View entering={BACKDROP_ENTERING} exiting={BACKDROP_EXITING} style={StyleSheet.absoluteFill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onDismiss}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
            />
          </Animated.View>
        )}
        <KeyboardSafeView>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
          </NavigationContext>
        </KeyboardSafeView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  // Unlike `display: 'none'`, a transform keeps the measurements from which a sheet derives its position.
  hidden: { opacity: 0, transform: [{ translateX: '-100%' }] },
});
