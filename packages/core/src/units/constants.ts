export const INCHES_PER_FOOT = 12;
export const METERS_PER_INCH = 0.0254;
export const CENTS_PER_DOLLAR = 100;
