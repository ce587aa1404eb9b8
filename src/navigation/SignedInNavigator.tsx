import { DesignerScreen } from '../screens/Designer/DesignerScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { DrawingsScreen } from '../screens/Drawings/DrawingsScreen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Drawings" component={DrawingsScreen} />
      {/* Swiping back would conflict with orbiting the kitchen and dragging items. */}
      <RootStack.Screen name="Designer" component={DesignerScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="Document" component={DocumentScreen} />
    </RootStack.Navigator>
  );
}
