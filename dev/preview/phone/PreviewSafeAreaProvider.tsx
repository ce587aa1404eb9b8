import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MAX_HOME_BUTTON_PHONE_HEIGHT = 736;

/** Reports the insets of an iPhone of the window's height, since a browser has none. */
export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const insets = height > MAX_HOME_BUTTON_PHONE_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
