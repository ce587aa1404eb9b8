import { formatInches, INCHES_PER_FOOT } from '../../units';
import {
  BACKSPLASH_LIMITS,
  OVERHANG_LIMITS,
  PLUNGE_DROP_LIMITS,
  PLUNGE_WIDTH_LIMITS,
  SECTION_DEPTH_LIMITS,
  SECTION_HEIGHT_LIMITS,
  SECTION_WIDTH_LIMITS,
  STEP_UP_DEPTH_LIMITS,
  STEP_UP_HEIGHT_LIMITS,
} from '../limits';

const DIMENSIONS = {
  sectionWidth: { limits: SECTION_WIDTH_LIMITS, subject: 'Sections', adjective: 'wide' },
  sectionHeight: { limits: SECTION_HEIGHT_LIMITS, subject: 'Sections', adjective: 'high' },
  sectionDepth: { limits: SECTION_DEPTH_LIMITS, subject: 'Sections', adjective: 'deep' },
  stepUpHeight: { limits: STEP_UP_HEIGHT_LIMITS, subject: 'A raised bar', adjective: 'above the counter' },
  stepUpDepth: { limits: STEP_UP_DEPTH_LIMITS, subject: 'A raised bar', adjective: 'deep' },
  overhang: { limits: OVERHANG_LIMITS, subject: 'An overhang', adjective: 'deep' },
  backsplash: { limits: BACKSPLASH_LIMITS, subject: 'A backsplash', adjective: 'high' },
  plungeWidth: { limits: PLUNGE_WIDTH_LIMITS, subject: 'A plunge area', adjective: 'wide' },
  plungeDrop: { limits: PLUNGE_DROP_LIMITS, subject: 'A plunge area', adjective: 'below the counter' },
};

type Dimension = keyof typeof DIMENSIONS;

/** `message` states the limit, and is set only when the length was outside it. */
type ClampedLength = { lengthIn: number; message?: string };

/** Rounds `requestedIn` to the inch and clamps it to the limits of `dimension`. */
export function clampLength(dimension: Dimension, requestedIn: number): ClampedLength {
  const { limits, subject, adjective } = DIMENSIONS[dimension];
  const { minIn, maxIn } = limits;
  const lengthIn = Math.round(requestedIn);
  if (lengthIn > maxIn) {
    return { lengthIn: maxIn, message: `${subject} can be up to ${formatLimit(dimension, maxIn)} ${adjective}.` };
  }
  if (lengthIn < minIn) {
    return { lengthIn: minIn, message: `${subject} must be at least ${formatLimit(dimension, minIn)} ${adjective}.` };
  }
  return { lengthIn };
}

function formatLimit(dimension: Dimension, limitIn: number): string {
  return dimension === 'sectionWidth' ? `${limitIn / INCHES_PER_FOOT} ft` : formatInches(limitIn);
}
