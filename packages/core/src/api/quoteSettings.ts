import type { z } from 'zod';
import { quoteSettingsSchema } from '../pricing';

/** The percents with which a team's new designs start. A design's own settings are a `QuoteSettings`. */
export const quoteDefaultsSchema = quoteSettingsSchema.pick({ markupPct: true, taxPct: true, depositPct: true });

export type QuoteDefaults = z.infer<typeof quoteDefaultsSchema>;
