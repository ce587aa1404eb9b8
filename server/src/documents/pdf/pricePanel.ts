import { BRAND_COLORS, formatMoney, formatPercent, type Quote, type QuoteTotals } from '@patiowright/core';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';
import { GRID_COLUMN_WIDTH, SPACING } from './layout';

const PANEL_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  fillColor: () => BRAND_COLORS.background,
  paddingLeft: () => SPACING.large,
  paddingRight: () => SPACING.large,
  paddingTop: () => SPACING.medium,
  paddingBottom: () => SPACING.small,
};

/** The outer columns give up the panel's padding, so that the amounts line up with the page's grid. */
const AMOUNT_COLUMN_WIDTHS = [GRID_COLUMN_WIDTH - SPACING.large, GRID_COLUMN_WIDTH, GRID_COLUMN_WIDTH - SPACING.large];

function buildPanel(content: Content): Content {
  return { layout: PANEL_LAYOUT, table: { widths: ['*'], dontBreakRows: true, body: [[content]] } };
}

export function buildPricePanel({ totalCents, depositCents }: QuoteTotals): Content {
  const amounts = [
    { label: 'Total', cents: totalCents, color: BRAND_COLORS.primary },
    { label: 'Deposit to start', cents: depositCents },
    { label: 'Balance', cents: totalCents - depositCents },
  ];
  const columns = amounts.map(({ label, cents, color }, index) => ({
    stack: [
      { text: label, style: 'label' },
      { text: formatMoney(cents), style: 'amount', color },
    ],
    width: AMOUNT_COLUMN_WIDTHS[index],
  }));
  return buildPanel({ columns, columnGap: SPACING.medium });
}

export function buildTotalsPanel({ subtotalCents, taxCents, totalCents, depositCents, snapshot }: Quote): Content {
  const { fixedDepositCents, depositPct, taxPct } = snapshot.settings;
  const rows = [
    { label: 'Subtotal', cents: subtotalCents },
    { label: `Tax (${formatPercent(taxPct)})`, cents: taxCents },
    { label: 'Total', cents: totalCents, style: 'amount', color: BRAND_COLORS.primary },
    { label: fixedDepositCents ? 'Deposit' : `Deposit (${formatPercent(depositPct)})`, cents: depositCents },
    { label: 'Balance', cents: totalCents - depositCents },
  ];
  return buildPanel(
    rows.map(({ label, cents, style, color }) => ({
      columns: [label, { text: formatMoney(cents), style: 'figure', width: 'auto', color }],
      style,
      marginBottom: SPACING.small,
    })),
  );
}
