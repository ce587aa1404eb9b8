import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { UiProvider } from '../../src/components/UiProvider';

function ComponentProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <UiProvider>
        <NavigationContainer>
          <OverlayProvider>{children}</OverlayProvider>
        </NavigationContainer>
      </UiProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a presentational component with the theme and the overlay hosts, without a store or a server. */
export function renderComponent(element: ReactElement): void {
  render(element, { wrapper: ComponentProviders });
}
