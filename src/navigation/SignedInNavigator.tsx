import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Document" component={DocumentScreen} />
    </RootStack.Navigator>
  );
}
