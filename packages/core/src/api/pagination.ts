import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const searchQuerySchema = pageQuerySchema.extend({ search: createTextSchema(MAX_NAME_LENGTH).optional() });

export type PageQuery = z.infer<typeof pageQuerySchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** `nextCursor` is the `cursor` of the next page, or null on the last page. */
export type Page<Item> = { items: Item[]; nextCursor: string | null };
