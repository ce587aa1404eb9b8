export const SIXTEENTHS_PER_INCH = 16;

/** Indexed by the number of eighths. Unicode has no glyphs for sixteenths. */
export const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
