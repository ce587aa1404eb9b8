import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { VerifyCodeScreen } from '../screens/VerifyCode/VerifyCodeScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';

export function SignedOutNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </RootStack.Navigator>
  );
}
