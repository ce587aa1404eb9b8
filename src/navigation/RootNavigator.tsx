import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider } from '../components/OverlayProvider';
import { getNavigationTheme } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';
import { SignedInGate } from './SignedInGate';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={getNavigationTheme(theme)}>
      <OverlayProvider>
        {isSignedIn ? (
          <SignedInGate>
            <SignedInNavigator />
          </SignedInGate>
        ) : (
          <SignedOutNavigator />
        )}
      </OverlayProvider>
    </NavigationContainer>
  );
}
