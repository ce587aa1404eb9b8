/** The app's light theme, for the emails, pages and documents that the server renders. */
export const BRAND_COLORS = {
  background: '#F7F6F3',
  surface: '#FFFFFF',
  border: '#E2DFD8',
  text: '#1C1B19',
  textSecondary: '#66625B',
  primary: '#C8401A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FCEBE4',
  onPrimaryContainer: '#A8320F',
} as const;
