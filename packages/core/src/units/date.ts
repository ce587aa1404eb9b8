import { z } from 'zod';

/** Formats an instant as `Jan 8, 2027` in the IANA `timeZone`, which defaults to the system's. */
export function formatDate(instant: string | Date, timeZone?: string): string {
  return new Date(instant).toLocaleDateString('en-US', { month: 'short', day: 'numeric', year: 'numeric', timeZone });
}

function isTimeZone(timeZone: string): boolean {
  try {
    formatDate(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, 'timeZone must be an IANA time zone name');
