import { formatMoney, type QuoteTotals } from '@patiowright/core';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';
import { BRAND_COLORS } from '../../brand';
import { SPACING } from './layout';

const PANEL_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  fillColor: () => BRAND_COLORS.background,
  paddingLeft: () => SPACING.large,
  paddingTop: () => SPACING.medium,
  paddingBottom: () => SPACING.small,
};

export function buildPricePanel({ totalCents, depositCents }: QuoteTotals): Content {
  const amounts = [
    { label: 'Total', cents: totalCents, color: BRAND_COLORS.primary },
    { label: 'Deposit to start', cents: depositCents },
    { label: 'Balance', cents: totalCents - depositCents },
  ];
  const columns = amounts.map(({ label, cents, color }) => [
    { text: label, style: 'label' },
    { text: formatMoney(cents), style: 'amount', color },
  ]);
  return { layout: PANEL_LAYOUT, table: { widths: ['*'], dontBreakRows: true, body: [[{ columns }]] } };
}
