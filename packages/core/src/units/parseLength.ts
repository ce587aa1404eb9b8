import { INCHES_PER_FOOT, METERS_PER_INCH } from './constants';
import { EIGHTH_GLYPHS } from './fractions';

type ParseLengthOptions = {
  /** A number without a unit is read as feet up to this value, and as inches above it. */
  maxBareFeet?: number;
};

const DECIMAL = /\d+(?:\.\d*)?|\.\d+/.source;
const MIXED_FRACTION = /(?:\d+[ -])?\d+\/[1-9]\d*/.source;
const NUMBER = `(${MIXED_FRACTION}|${DECIMAL})`;

const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const INCHES_PATTERN = new RegExp(`^${NUMBER} ?"$`);
const FEET_AND_INCHES_PATTERN = new RegExp(`^${NUMBER} ?'(?: ?[-,]? ?${NUMBER} ?"?)?$`);
const METRIC_PATTERN = new RegExp(`^(${DECIMAL}) ?(mm|cm|m)$`);
const FRACTION_PATTERN = /\d+\/\d+/g;

const METERS_PER_UNIT: Record<string, number> = { mm: 0.001, cm: 0.01, m: 1 };

/** Reads typed text such as `96`, `8'-6"`, `8 ft 6 1/2 in` or `244cm`. Returns inches, or null for any other text. */
export function parseLength(text: string, { maxBareFeet = 0 }: ParseLengthOptions = {}): number | null {
  const normalizedText = normalizeLengthText(text);

  if (hasImproperFraction(normalizedText)) {
    return null;
  }
  if (BARE_NUMBER_PATTERN.test(normalizedText)) {
    const value = parseMixedNumber(normalizedText);
    return value <= maxBareFeet ? value * INCHES_PER_FOOT : value;
  }
  const inchesMatch = INCHES_PATTERN.exec(normalizedText);
  if (inchesMatch) {
    return parseMixedNumber(inchesMatch[1]);
  }
  const feetMatch = FEET_AND_INCHES_PATTERN.exec(normalizedText);
  if (feetMatch) {
    const [, feet, inches = '0'] = feetMatch;
    return parseMixedNumber(feet) * INCHES_PER_FOOT + parseMixedNumber(inches);
  }
  const metricMatch = METRIC_PATTERN.exec(normalizedText);
  if (metricMatch) {
    const [, value, unit] = metricMatch;
    return (Number(value) * METERS_PER_UNIT[unit]) / METERS_PER_INCH;
  }
  return null;
}

function normalizeLengthText(text: string): string {
  const textWithUnitSymbols = normalizeImperialUnits(normalizeMetricUnits(text.toLowerCase()));
  return normalizeFractions(textWithUnitSymbols)
    .replace(/\s*[-–—]\s*/g, '-')
    .replace(/\s+(and\s+)?/g, ' ')
    .trim();
}

/** A comma is a decimal separator only before a metric unit, because `8,6` could also mean 8′6″. */
function normalizeMetricUnits(text: string): string {
  return text
    .replace(/met(er|re)s?/, 'm')
    .replace('centi', 'c')
    .replace('milli', 'm')
    .replace(/,(?=\d{1,2}\s*[cm])/, '.');
}

/** Rewrites every spelling of feet as `'` and of inches as `"`. */
function normalizeImperialUnits(text: string): string {
  return text.replace(/[‘’′`´]|feet|foot|ft\.?/g, "'").replace(/[“”″]|''|inches|inch|in\.?/g, '"');
}

function normalizeFractions(text: string): string {
  return text.replace(/[⅛¼⅜½⅝¾⅞]/g, glyph => ` ${EIGHTH_GLYPHS.indexOf(glyph)}/8`).replace(/⁄/g, '/');
}

/** An improper fraction is a mixed number without its space: `301/2` means 30½, not 150½. */
function hasImproperFraction(text: string): boolean {
  const fractions = text.match(FRACTION_PATTERN) ?? [];
  return fractions.some(fraction => parseMixedNumber(fraction) >= 1);
}

function parseMixedNumber(text: string): number {
  return text.split(/[ -]/).reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}
