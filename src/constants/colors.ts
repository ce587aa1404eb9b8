import { BRAND_COLORS } from '@patiowright/core';

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  surfaceRaised: '#FFFFFF',
  borderStrong: '#CFC9BE',
  inverseSurface: '#1C1B19',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#B9B4AB',
  inversePrimary: '#FF9E7A',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(20, 19, 18, 0.42)',
  pressed: 'rgba(128, 122, 112, 0.24)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#141312',
  surface: '#1F1E1C',
  surfaceMuted: '#2B2927',
  surfaceRaised: '#45423E',
  border: '#383532',
  borderStrong: '#57534D',
  text: '#F4F2EE',
  textSecondary: '#A9A49B',
  primary: '#FF7F52',
  onPrimary: '#1C1B19',
  primaryContainer: '#43200F',
  onPrimaryContainer: '#FFB59A',
  dimension: '#82B1FF',
  dimensionContainer: '#16294A',
  success: '#6FD39D',
  successContainer: '#12301F',
  warning: '#F2C25C',
  warningContainer: '#372A0B',
  error: '#FF9C93',
  errorContainer: '#421713',
  scene: '#24211E',
  inverseSurface: '#F4F2EE',
  inverseText: '#1C1B19',
  inverseTextSecondary: '#66625B',
  inversePrimary: '#A8320F',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  pressed: 'rgba(128, 122, 112, 0.24)',
  transparent: 'transparent',
};

/** Pairs in which `content` meets WCAG AA on `container`. */
export const TONE_COLORS = {
  neutral: { container: 'surfaceMuted', content: 'text' },
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  dimension: { container: 'dimensionContainer', content: 'dimension' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
} satisfies Record<string, ColorPair>;

export type ColorPair = { container: ColorName; content: ColorName };
export type Tone = keyof typeof TONE_COLORS;
