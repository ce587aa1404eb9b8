import { INCHES_PER_FOOT } from './constants';
import { EIGHTH_GLYPHS, SIXTEENTHS_PER_INCH } from './fractions';

export function roundToSixteenth(inches: number): number {
  return Math.round(inches * SIXTEENTHS_PER_INCH) / SIXTEENTHS_PER_INCH;
}

/** Formats a length to the nearest sixteenth, without a unit: `30⅝`, `24 5/16`. */
export function formatMixedNumber(inches: number): string {
  const roundedIn = roundToSixteenth(inches);
  if (roundedIn < 0) {
    return `-${formatMixedNumber(-roundedIn)}`;
  }
  const wholeIn = Math.floor(roundedIn);
  const sixteenthCount = (roundedIn - wholeIn) * SIXTEENTHS_PER_INCH;
  const fraction = EIGHTH_GLYPHS[sixteenthCount / 2] ?? ` ${sixteenthCount}/${SIXTEENTHS_PER_INCH}`;
  return wholeIn === 0 && fraction ? fraction.trim() : `${wholeIn}${fraction}`;
}

/** Formats a length in inches: `30⅝″`. */
export function formatInches(inches: number): string {
  return `${formatMixedNumber(inches)}″`;
}

/** Formats a length in feet and inches, omitting a part that is zero: `8′6″`, `8′`, `6″`. */
export function formatLength(inches: number): string {
  const roundedIn = roundToSixteenth(inches);
  if (roundedIn < 0) {
    return `-${formatLength(-roundedIn)}`;
  }
  const feet = Math.floor(roundedIn / INCHES_PER_FOOT);
  const remainderIn = roundedIn - feet * INCHES_PER_FOOT;
  if (feet === 0) {
    return formatInches(remainderIn);
  }
  return remainderIn === 0 ? `${feet}′` : `${feet}′${formatInches(remainderIn)}`;
}
