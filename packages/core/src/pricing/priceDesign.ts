import type { Catalog } from '../catalog';
import type { DesignSpec } from '../design/schema';
import { sumCents } from './arithmetic';
import { buildExtraLines, buildQuoteLines, type QuoteGroupId, type QuoteLine } from './lines';
import { allocateMarkup } from './markup';
import type { QuoteSettings } from './settings';
import { calculateLineCents, calculateQuoteTotals, type QuoteTotals } from './totals';

type Amounts = {
  /** Before markup. The client never sees it. */
  costCents: number;
  /** With markup. These amounts add up to the subtotal exactly. */
  markedUpCents: number;
};

export type PricedLine = QuoteLine & Amounts;
export type QuoteGroup = Amounts & { id: QuoteGroupId; title: string; lines: PricedLine[] };

export type DesignPrice = {
  lines: PricedLine[];
  totals: QuoteTotals;
  /** What the manufacturer is owed: the catalog lines and the add-ons, without markup or tax. */
  manufacturerTotalCents: number;
};

const QUOTE_GROUPS: Pick<QuoteGroup, 'id' | 'title'>[] = [
  { id: 'island', title: 'Island and finishes' },
  { id: 'appliances', title: 'Appliances' },
  { id: 'extras', title: 'Add-ons and custom' },
];

/** The single source of a design's price, for the app's screens and the server's quotes. */
export function priceDesign(spec: DesignSpec, catalog: Catalog, settings: QuoteSettings): DesignPrice {
  const lines = [...buildQuoteLines(spec, catalog), ...buildExtraLines(settings, catalog)];
  const costsCents = lines.map(calculateLineCents);
  const markedUpAmountsCents = allocateMarkup(costsCents, settings.markupPct);
  return {
    lines: lines.map((line, index) => ({
      ...line,
      costCents: costsCents[index],
      markedUpCents: markedUpAmountsCents[index],
    })),
    totals: calculateQuoteTotals(lines, settings),
    manufacturerTotalCents: sumCents(lines.filter(line => !line.custom).map(calculateLineCents)),
  };
}

/** Returns the groups that have lines, in display order. */
export function groupQuoteLines(lines: PricedLine[]): QuoteGroup[] {
  return QUOTE_GROUPS.map(group => {
    const groupLines = lines.filter(line => line.groupId === group.id);
    return {
      ...group,
      lines: groupLines,
      costCents: sumCents(groupLines.map(line => line.costCents)),
      markedUpCents: sumCents(groupLines.map(line => line.markedUpCents)),
    };
  }).filter(group => group.lines.length > 0);
}
