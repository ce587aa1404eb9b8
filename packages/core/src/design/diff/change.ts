import { z } from 'zod';

export const designChangeSchema = z.object({
  kind: z.enum(['added', 'removed', 'moved', 'resized', 'changed']),
  title: z.string(),
  detail: z.string(),
  sectionId: z.string().optional(),
  itemId: z.string().optional(),
  /** At catalog prices, before markup. */
  priceDeltaCents: z.int(),
});

export type DesignChange = z.infer<typeof designChangeSchema>;
