import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHeightContext } from './ToastContext';

/** Ends a sheet's content above the toast at the bottom of the window. */
export function ToastSpacer() {
  const insets = useSafeAreaInsets();
  const toastHeight = useContext(ToastHeightContext);
  return toastHeight > 0 ? <View style={{ height: toastHeight + insets.bottom }} /> : null;
}
