import { z } from 'zod';
import type { Catalog } from '../catalog';
import type { DesignSpec } from '../design';
import { quoteSettingsSchema, type DesignPrice, type QuoteSettings, type QuoteTotals } from '../pricing';
import { timeZoneSchema } from '../units';
import type { Client } from './clients';
import type { CompanyFields } from './companyProfile';
import { pageQuerySchema } from './pagination';
import { versionNumberSchema } from './versions';

export const createQuoteRequestSchema = quoteSettingsSchema.extend({
  id: z.uuid(),
  designId: z.uuid(),
  version: versionNumberSchema,
  /** The total on the user's screen. The server answers `priceChanged` when its own differs. */
  expectedTotalCents: z.int(),
  timeZone: timeZoneSchema.default('UTC'),
});

export const quoteListQuerySchema = pageQuerySchema.extend({ designId: z.uuid() });

export type CreateQuoteRequest = z.infer<typeof createQuoteRequestSchema>;
export type QuoteListQuery = z.infer<typeof quoteListQuerySchema>;

/** Everything that a quote's documents and its order show, as it was when the quote was created. */
export type QuoteSnapshot = {
  designName: string;
  spec: DesignSpec;
  /** Only the products and the color that `spec` and the lines use. */
  catalog: Catalog;
  settings: QuoteSettings;
  price: DesignPrice;
  client: Pick<Client, 'id' | 'name' | 'phone' | 'email' | 'siteAddress'> | null;
  /** Null for a homeowner, and for a contractor without a company profile. */
  company: CompanyFields | null;
};

export type QuoteSummary = QuoteTotals & {
  /** Differs from the request's `id` when an equal, unexpired quote was reused. */
  id: string;
  /** Sequential within the team. */
  number: number;
  designId: string;
  version: number;
  /** The creator's IANA time zone, in which every screen and document shows the quote's dates. */
  timeZone: string;
  createdAt: string;
  expiresAt: string;
};

export type Quote = QuoteSummary & { snapshot: QuoteSnapshot };
