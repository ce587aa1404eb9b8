import { z } from 'zod';
import { designSpecSchema, type DesignSpec } from '../design';
import type { OrderStatus } from '../orders';
import type { QuoteSettings } from '../pricing';
import { searchQuerySchema } from './pagination';
import { createNameSchema } from './text';

export const FIRST_VERSION = 1;

export const designNameSchema = createNameSchema('Enter a name for this design.');

/** The app generates `id`, so a repeated request returns the design that the first one created. */
export const createDesignRequestSchema = z.object({
  id: z.uuid(),
  name: designNameSchema,
  clientId: z.uuid().nullish(),
  spec: designSpecSchema,
});

/** A null `clientId` unlinks the client. */
export const updateDesignRequestSchema = createDesignRequestSchema.pick({ name: true, clientId: true }).partial();

/** `search` matches the name of the design or of its client. */
export const designListQuerySchema = searchQuerySchema.extend({ clientId: z.uuid().optional() });

export type CreateDesignRequest = z.infer<typeof createDesignRequestSchema>;
export type UpdateDesignRequest = z.infer<typeof updateDesignRequestSchema>;
export type DesignListQuery = z.infer<typeof designListQuerySchema>;

export type Design = {
  id: string;
  name: string;
  client: { id: string; name: string } | null;
  currentVersion: number;
  /** The spec of `currentVersion`. */
  spec: DesignSpec;
  quoteSettings: QuoteSettings;
  /** The thumbnail of `currentVersion`, or null until the app uploads it. */
  thumbnailUrl: string | null;
  /** The status of the newest active order, `cancelled` if every order is, and null without orders. */
  orderStatus: OrderStatus | null;
  createdAt: string;
  updatedAt: string;
};
