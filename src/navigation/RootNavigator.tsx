import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider } from '../components/OverlayProvider';
import { SyncStatusProvider } from '../components/sync/SyncStatusProvider';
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
            <SyncStatusProvider>
              <SignedInNavigator />
            </SyncStatusProvider>
          </SignedInGate>
        ) : (
          <SignedOutNavigator />
        )}
      </OverlayProvider>
    </NavigationContainer>
  );
}
