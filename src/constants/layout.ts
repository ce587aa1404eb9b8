export const SPACING = { xxsmall: 2, xsmall: 4, small: 8, medium: 12, large: 16, xlarge: 24, xxlarge: 32 } as const;

export type SpacingName = keyof typeof SPACING;

export const SCREEN_PADDING = SPACING.large;
export const COLUMN_GAP = SPACING.xlarge;

export const RADII = { small: 10, control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const ICON_SIZES = { xsmall: 14, small: 18, medium: 22, large: 24, xlarge: 48 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const BORDER_WIDTH = 1;
export const SELECTED_BORDER_WIDTH = 2;
export const DISABLED_OPACITY = 0.4;

export const MAX_CONTENT_WIDTH = 720;
export const MAX_SHEET_WIDTH = 600;
/** A panel under the 3D view spans a tablet in portrait, and is centered in landscape. */
export const MAX_PANEL_WIDTH = 840;
export const MAX_DIALOG_WIDTH = 400;

/** Outlines a raised surface in the dark theme, where its shadow does not show. */
const EDGE_HIGHLIGHT = '0 0 0 1px rgba(255, 255, 255, 0.1)';

export const SHADOWS = {
  control: '0 1px 3px rgba(20, 19, 18, 0.16)',
  floating: `${EDGE_HIGHLIGHT}, 0 2px 10px rgba(20, 19, 18, 0.12)`,
  sheet: `${EDGE_HIGHLIGHT}, 0 -4px 24px rgba(20, 19, 18, 0.12)`,
  overlay: `${EDGE_HIGHLIGHT}, 0 8px 24px rgba(20, 19, 18, 0.24)`,
} as const;
