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

const METERS_PER_UNIT: Record<string, number> = { mm: 0.001, cm: 0.01, m: 1 };

/** Reads typed text such as `96`, `8'-6"`, `8 ft 6 1/2 in` or `244cm`. Returns inches, or null for any other text. */
export function parseLength(text: string, { maxBareFeet = 0 }: ParseLengthOptions = {}): number | null {
  const normalizedText = normalizeLengthText(text);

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

/** Rewrites every spelling of feet as `'`, of inches as `"`, and a fraction glyph as ` n/8`. */
function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′]|feet|foot|ft\.?/g, "'")
    .replace(/[“”″]|''|inches|inch|in\.?/g, '"')
    .replace(/[⅛¼⅜½⅝¾⅞]/g, glyph => ` ${EIGHTH_GLYPHS.indexOf(glyph)}/8`)
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseMixedNumber(text: string): number {
  return text.split(/[ -]/).reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}
