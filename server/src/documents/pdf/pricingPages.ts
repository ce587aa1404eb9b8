import { formatLineQuantity, formatMoney, groupQuoteLines, type Quote, type QuoteGroup } from '@patiowright/core';
import type { Content } from 'pdfmake/interfaces';
import { buildPageHeading, buildTable, SPACING, type TableColumn } from './layout';
import { buildLineDescription } from './partsPage';

/** The client reads these pages, so they show marked-up amounts only: no unit price, cost or markup. */
export function buildPricingPages(quote: Quote): Content[] {
  return [buildPageHeading('Pricing'), groupQuoteLines(quote.snapshot.price.lines).map(buildGroupTable)];
}

function buildGroupTable({ title, lines }: QuoteGroup): Content {
  const columns: TableColumn[] = [
    { title, share: 0.72, style: 'groupTitle' },
    { title: 'Quantity', share: 0.11, style: 'figure' },
    { title: 'Amount', share: 0.17, style: 'figure' },
  ];
  const rows = lines.map((line): Content[] => [
    buildLineDescription(line),
    { text: formatLineQuantity(line), style: 'secondary', alignment: 'right' },
    { text: formatMoney(line.markedUpCents), style: 'figure' },
  ]);
  return { ...buildTable(columns, rows), marginBottom: SPACING.medium };
}
