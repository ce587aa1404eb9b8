import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import type { RootStackParamList } from './routes';

export const RootStack = createStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // On Android, detaching a covered Designer destroys its GL context, and returning would rebuild the scene.
  detachPreviousScreen: Platform.OS !== 'android',
};

/** For a screen with a close button in place of a back button. */
export const MODAL_OPTIONS: StackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };
