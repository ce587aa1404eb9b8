import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { DrawingsScreen } from '../screens/Drawings/DrawingsScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Drawings" component={DrawingsScreen} />
      <RootStack.Screen name="Document" component={DocumentScreen} />
    </RootStack.Navigator>
  );
}
