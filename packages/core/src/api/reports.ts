import { z } from 'zod';
import { MAX_NOTES_LENGTH } from './limits';
import { createOptionalSchema, createTextSchema } from './text';

export const REPORT_REASONS = ['offensive', 'unsafe', 'incorrect', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or inappropriate',
  unsafe: 'Unsafe or misleading',
  incorrect: 'Not what I asked for',
  other: 'Something else',
};

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  comment: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
});

/** A report of AI-generated content. The app generates `id`, so a repeated request stores one report. */
export const createReportRequestSchema = reportFieldsSchema.extend({ id: z.uuid() });

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
