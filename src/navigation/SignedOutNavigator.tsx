import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { VerifyCodeScreen } from '../screens/VerifyCode/VerifyCodeScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';

export function SignedOutNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      {/* By default the stack dismisses the keyboard during the transition, which would undo the field's autoFocus. */}
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} options={{ keyboardHandlingEnabled: false }} />
    </RootStack.Navigator>
  );
}
