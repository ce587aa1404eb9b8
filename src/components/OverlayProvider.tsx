import { useReducer, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { OverlayDispatchContext, OverlayStackContext, reduceOverlayStack } from './overlay/overlayStack';
import { ToastProvider } from './toast/ToastProvider';

/** Hosts sheets and dialogs above `children`, and toasts above those. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [stack, dispatch] = useReducer(reduceOverlayStack, []);
  const hasModalOverlay = stack.some(entry => entry.isModal);
  return (
    <OverlayDispatchContext value={dispatch}>
      <OverlayStackContext value={stack}>
        <ToastProvider>
          <Portal.Host>
            <View aria-hidden={hasModalOverlay} collapsable={false} style={styles.content}>
              {children}
            </View>
          </Portal.Host>
        </ToastProvider>
      </OverlayStackContext>
    </OverlayDispatchContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
