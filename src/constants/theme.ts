import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONT_FAMILIES } from './typography';

export type AppTheme = MD3Theme & { colors: Colors };

function createTheme(paperTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      secondary: colors.text,
      onSecondary: colors.inverseText,
      secondaryContainer: colors.surfaceMuted,
      onSecondaryContainer: colors.text,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      inverseOnSurface: colors.inverseText,
      onError: colors.onPrimary,
      onErrorContainer: colors.error,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function getNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.display, fontWeight: 'normal' },
    },
  };
}
