import {
  formatLineQuantity,
  formatMoney,
  formatPercent,
  groupQuoteLines,
  type Quote,
  type QuoteGroup,
} from '@patiowright/core';
import type { Content, Style } from 'pdfmake/interfaces';
import { buildPageHeading, buildTable, CONTENT_WIDTH, SPACING, type TableColumn } from './layout';
import { buildLineDescription } from './partsPage';

const TOTALS_WIDTH = 220;
const TOTAL_ROW_STYLE: Style = { font: 'Bricolage', fontSize: 15 };

/** The client reads these pages, so they show marked-up amounts only: no unit price, cost or markup. */
export function buildPricingPages(quote: Quote): Content[] {
  return [
    buildPageHeading('Pricing'),
    groupQuoteLines(quote.snapshot.price.lines).map(buildGroupTable),
    buildTotals(quote),
  ];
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

function buildTotals({ subtotalCents, taxCents, totalCents, depositCents, snapshot: { settings } }: Quote): Content {
  const depositLabel = settings.fixedDepositCents ? 'Deposit' : `Deposit (${formatPercent(settings.depositPct)})`;
  const rows = [
    { label: 'Subtotal', cents: subtotalCents },
    { label: `Tax (${formatPercent(settings.taxPct)})`, cents: taxCents },
    { label: 'Total', cents: totalCents, style: TOTAL_ROW_STYLE },
    { label: depositLabel, cents: depositCents },
    { label: 'Balance', cents: totalCents - depositCents },
  ];
  return {
    stack: rows.map(({ label, cents, style }) => ({
      columns: [label, { text: formatMoney(cents), style: 'figure', width: 'auto' }],
      style,
      marginBottom: SPACING.small,
    })),
    marginLeft: CONTENT_WIDTH - TOTALS_WIDTH,
    unbreakable: true,
  };
}
