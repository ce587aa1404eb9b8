import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { RootStackParamList } from './routes';

export const RootStack = createStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** For a screen with a close button in place of a back button. */
export const MODAL_OPTIONS: StackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };
