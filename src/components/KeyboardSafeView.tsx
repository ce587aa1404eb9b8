import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and ends at the top of the keyboard, which then covers the content's bottom safe-area padding.
 * Android needs the padding too, because an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardSafeView({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.view}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, pointerEvents: 'box-none' } });
