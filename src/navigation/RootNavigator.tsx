import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { OverlayProvider } from '../components/OverlayProvider';
import { SyncStatusProvider } from '../components/sync/SyncStatusProvider';
import { getNavigationTheme } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';
import type { RootStackParamList } from './routes';
import { SignedInGate } from './SignedInGate';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = useAppTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  return (
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)}>
      <OverlayProvider>
        {isSignedIn ? (
          <SignedInGate>
            <SyncStatusProvider navigationRef={navigationRef}>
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
