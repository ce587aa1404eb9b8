import { buildQuoteLines, calculateQuoteTotals, DEFAULT_QUOTE_SETTINGS, type DesignSpec } from '@patiowright/core';
import { useMemo } from 'react';
import { useCatalog } from './useCatalog';

/** Returns the price that a client may see, in cents: the design's own lines with markup, before add-ons and tax. */
export function useDesignPrice(spec: DesignSpec, markupPct: number): number {
  const catalog = useCatalog();
  return useMemo(
    () => calculateQuoteTotals(buildQuoteLines(spec, catalog), { ...DEFAULT_QUOTE_SETTINGS, markupPct }).subtotalCents,
    [spec, catalog, markupPct],
  );
}
