import { createOptionalSchema, ORDER_STATUSES, orderNoteSchema } from '@patiowright/core';
import { addYears } from 'date-fns/addYears';
import { z } from 'zod';
import type { ServerContext } from '../../context';

const MAX_LEAD_TIME_YEARS = 2;

export const noteFormSchema = z.object({ note: orderNoteSchema });

/** A request names the status to advance to, so that a repeated one cannot take a second step. */
export const targetStatusSchema = z.object({ status: z.enum(ORDER_STATUSES) });

export const balanceFormSchema = z.object({ balanceCents: z.coerce.number().int() });

export const refundFormSchema = z.object({ refundCents: z.coerce.number().int().positive() });

function formatIsoDate(instant: Date, timeZone: string): string {
  // The Swedish date format is ISO 8601.
  return instant.toLocaleDateString('sv-SE', { timeZone });
}

/** A blank date parses to null, which clears it. */
export function createShipDateFormSchema({ clock, config }: ServerContext): z.ZodType<{ shipDate: string | null }> {
  const currentTime = clock.getCurrentTime();
  const minDate = formatIsoDate(currentTime, config.STAFF_TIME_ZONE);
  const maxDate = formatIsoDate(addYears(currentTime, MAX_LEAD_TIME_YEARS), config.STAFF_TIME_ZONE);
  const shipDateSchema = z.iso
    .date('Enter a month, day and year.')
    .refine(date => date >= minDate, 'Choose today or a later date.')
    .refine(date => date <= maxDate, `Choose a date within ${MAX_LEAD_TIME_YEARS} years.`);
  return z.object({ shipDate: createOptionalSchema(shipDateSchema) });
}
