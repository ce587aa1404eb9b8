export type LengthLimits = { minIn: number; maxIn: number };

export const SECTION_WIDTH_LIMITS: LengthLimits = { minIn: 24, maxIn: 240 };
export const SECTION_HEIGHT_LIMITS: LengthLimits = { minIn: 30, maxIn: 44 };
export const SECTION_DEPTH_LIMITS: LengthLimits = { minIn: 24, maxIn: 42 };
export const STEP_UP_HEIGHT_LIMITS: LengthLimits = { minIn: 3, maxIn: 12 };
export const STEP_UP_DEPTH_LIMITS: LengthLimits = { minIn: 4, maxIn: 18 };
export const OVERHANG_LIMITS: LengthLimits = { minIn: 0, maxIn: 16 };
export const BACKSPLASH_LIMITS: LengthLimits = { minIn: 0, maxIn: 8 };

/** Minimum distance from either end of a section to a footprint or a plunge area. */
export const END_CLEARANCE_IN = 2;
/** Minimum section depth that remains beside a cut-out. */
export const DEPTH_CLEARANCE_IN = 1;
/** Recommended frame width between two cut-outs. */
export const CUTOUT_SPACING_IN = 2;

export const PLUNGE_WIDTH_LIMITS: LengthLimits = {
  minIn: 12,
  maxIn: SECTION_WIDTH_LIMITS.maxIn - 2 * END_CLEARANCE_IN,
};
export const PLUNGE_DROP_LIMITS: LengthLimits = { minIn: 6, maxIn: 12 };

export const MAX_SECTION_COUNT = 3;
export const MAX_ITEMS_PER_SECTION = 60;
