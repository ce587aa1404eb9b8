import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android calls the newest listener first, so the overlay that opened last handles the press. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
