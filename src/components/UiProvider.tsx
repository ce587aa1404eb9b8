import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

export function UiProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
