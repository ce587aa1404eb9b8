import type { TextStyle } from 'react-native';

/** Each value is both a file name (Android) and a PostScript name (iOS), so a weight is chosen by family alone. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  display: 'BricolageGrotesque-Bold',
} as const;

export type FontWeight = 'regular' | 'medium' | 'semibold';

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.display, fontSize: 32, lineHeight: 36, letterSpacing: -0.5 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 27, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 27, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  control: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21, letterSpacing: 0 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 1.3;
