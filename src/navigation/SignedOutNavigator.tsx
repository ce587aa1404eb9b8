import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';

export function SignedOutNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="SignIn" component={LaunchScreen} />
    </RootStack.Navigator>
  );
}
