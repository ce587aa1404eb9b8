import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { UiProvider } from './components/UiProvider';
import { DeepLinkProvider } from './navigation/deepLinks/DeepLinkProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { Services } from './services/types';
import { getScopeKey } from './store/storage/scopedStorage';
import { useScopedStore } from './store/useScopedStore';

const renderCrashScreen = (restartApp: () => void) => <CrashScreen onRestart={restartApp} />;

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <services.SafeAreaProvider>
          <UiProvider>
            <DeepLinkProvider>
              <ErrorBoundary onError={services.crashReporter.recordError} renderFallback={renderCrashScreen}>
                <AccountRoot />
              </ErrorBoundary>
            </DeepLinkProvider>
          </UiProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/**
 * Everything that belongs to one user and team. It remounts when either changes.
 * Unmounting it, as a crash does, writes the drafts to the device.
 */
function AccountRoot() {
  const scopedStore = useScopedStore(useServices());
  if (!scopedStore) {
    return <LaunchScreen />;
  }
  return (
    <StoreProvider key={getScopeKey(scopedStore.scope)} store={scopedStore.store}>
      <RootNavigator isSignedIn={scopedStore.scope !== null} />
    </StoreProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
