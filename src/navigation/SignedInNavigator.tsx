import { useMe } from '../hooks/useMe';
import { CheckoutScreen } from '../screens/Checkout/CheckoutScreen';
import { ClientDetailScreen } from '../screens/ClientDetail/ClientDetailScreen';
import { ClientFormScreen } from '../screens/ClientForm/ClientFormScreen';
import { CompanyProfileScreen } from '../screens/CompanyProfile/CompanyProfileScreen';
import { DesignerScreen } from '../screens/Designer/DesignerScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { DrawingsScreen } from '../screens/Drawings/DrawingsScreen';
import { NewDesignScreen } from '../screens/NewDesign/NewDesignScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { OrderDetailScreen } from '../screens/OrderDetail/OrderDetailScreen';
import { OrderReviewScreen } from '../screens/OrderReview/OrderReviewScreen';
import { PhotoPlacementScreen } from '../screens/PhotoPlacement/PhotoPlacementScreen';
import { QuoteScreen } from '../screens/Quote/QuoteScreen';
import { RenderDetailScreen } from '../screens/RenderDetail/RenderDetailScreen';
import { SavedQuoteScreen } from '../screens/SavedQuote/SavedQuoteScreen';
import { SaveQueueScreen } from '../screens/SaveQueue/SaveQueueScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import { VersionPreviewScreen } from '../screens/VersionPreview/VersionPreviewScreen';
import { VersionsScreen } from '../screens/Versions/VersionsScreen';
import { VisualizeScreen } from '../screens/Visualize/VisualizeScreen';
import { useDeepLinkNavigation } from './deepLinks/useDeepLinkNavigation';
import { MODAL_OPTIONS, RootStack, SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const { user, team } = useMe();
  const isOnboarded = user.displayName !== null && team.accountType !== null;
  useDeepLinkNavigation({ isEnabled: isOnboarded });

  if (!isOnboarded) {
    return (
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
      </RootStack.Navigator>
    );
  }

  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="NewDesign" component={NewDesignScreen} options={MODAL_OPTIONS} />
      <RootStack.Screen name="Versions" component={VersionsScreen} />
      <RootStack.Screen name="VersionPreview" component={VersionPreviewScreen} />
      <RootStack.Screen name="SaveQueue" component={SaveQueueScreen} />
      <RootStack.Screen name="Drawings" component={DrawingsScreen} />
      {/* Swiping back would conflict with the drags on these screens. */}
      <RootStack.Screen name="Designer" component={DesignerScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="Visualize" component={VisualizeScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="PhotoPlacement" component={PhotoPlacementScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="RenderDetail" component={RenderDetailScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="Quote" component={QuoteScreen} />
      <RootStack.Screen name="SavedQuote" component={SavedQuoteScreen} />
      <RootStack.Screen name="Document" component={DocumentScreen} />
      <RootStack.Screen name="OrderReview" component={OrderReviewScreen} />
      <RootStack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <RootStack.Screen name="Checkout" component={CheckoutScreen} options={MODAL_OPTIONS} />
      <RootStack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <RootStack.Screen name="ClientForm" component={ClientFormScreen} options={MODAL_OPTIONS} />
      <RootStack.Screen name="Team" component={TeamScreen} />
      <RootStack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <RootStack.Screen name="Upgrade" component={UpgradeScreen} options={MODAL_OPTIONS} />
    </RootStack.Navigator>
  );
}
