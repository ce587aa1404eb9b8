import { BRAND_COLORS, type Specification } from '@patiowright/core';
import type {
  Content,
  ContentCanvas,
  ContentTable,
  CustomTableLayout,
  StyleDictionary,
  TableCell,
} from 'pdfmake/interfaces';
import { buildUserText, buildUserTitle } from './userText';

// Lengths are in points.
const LETTER_PAGE_WIDTH = 612;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = LETTER_PAGE_WIDTH - 2 * PAGE_MARGIN;
export const SPACING = { small: 4, medium: 10, large: 20 };

const RULE_WIDTH = 0.6;
const GRID_COLUMN_COUNT = 3;
export const GRID_COLUMN_WIDTH = (CONTENT_WIDTH - (GRID_COLUMN_COUNT - 1) * SPACING.medium) / GRID_COLUMN_COUNT;
const MAX_LARGE_TITLE_LENGTH = 32;
const TITLE_FONT_SIZES = { large: 30, small: 17 };

export const STYLES: StyleDictionary = {
  heading: { font: 'Bricolage', fontSize: 20, marginBottom: SPACING.medium },
  subheading: { fontSize: 11, bold: true, marginTop: SPACING.large, marginBottom: SPACING.small },
  companyName: { fontSize: 14, lineHeight: 1 },
  longCompanyName: { fontSize: 10.5, lineHeight: 1 },
  groupTitle: { fontSize: 11, bold: true, color: BRAND_COLORS.text },
  amount: { font: 'Bricolage', fontSize: 20 },
  compact: { fontSize: 8.5 },
  label: { fontSize: 8, color: BRAND_COLORS.textSecondary },
  secondary: { color: BRAND_COLORS.textSecondary },
  figure: { alignment: 'right', fontFeatures: ['tnum'] },
};

/** `share` is the column's fraction of the table's width. */
export type TableColumn = { title: string; share: number; style?: 'figure' | 'groupTitle' };

const RULED_TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: lineIndex => (lineIndex === 0 ? 0 : RULE_WIDTH),
  hLineColor: lineIndex => (lineIndex === 1 ? BRAND_COLORS.text : BRAND_COLORS.border),
  vLineWidth: () => 0,
  paddingLeft: columnIndex => (columnIndex === 0 ? 0 : SPACING.medium),
  paddingRight: () => 0,
  paddingTop: () => SPACING.small,
  paddingBottom: () => SPACING.small / 2,
};

// The widths are fixed because pdfmake widens a flexible column to its longest word, even past the edge of the page.
export function buildTable(columns: TableColumn[], rows: TableCell[][]): ContentTable {
  const availableWidth = CONTENT_WIDTH - (columns.length - 1) * SPACING.medium;
  const header = columns.map(({ title, style }): TableCell => ({
    text: title,
    style: style ? ['label', style] : 'label',
    verticalAlignment: 'bottom',
  }));
  return {
    layout: RULED_TABLE_LAYOUT,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(column => column.share * availableWidth),
      body: [header, ...rows],
    },
  };
}

/** Arranges `cells` in rows of three equal columns. */
export function buildGrid(cells: Content[]): Content[] {
  return Array.from({ length: Math.ceil(cells.length / GRID_COLUMN_COUNT) }, (_, rowIndex) => ({
    columns: cells
      .slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT)
      .map(cell => ({ stack: [cell], width: GRID_COLUMN_WIDTH })),
    columnGap: SPACING.medium,
    marginBottom: SPACING.medium,
  }));
}

export function buildSpecification({ label, value }: Specification): Content[] {
  return [
    { text: label, style: 'label' },
    { ...buildUserText(value), bold: true },
  ];
}

/** Returns a paragraph for each value that is present. */
export function buildDetailLines(values: (string | null)[]): Content[] {
  return values.flatMap(value => (value ? { ...buildUserText(value), style: 'secondary' } : []));
}

export function buildRule(width: number, lineColor: string = BRAND_COLORS.border): ContentCanvas {
  return { canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth: RULE_WIDTH, lineColor }] };
}

export function buildPageHeading(text: string): Content {
  return { text, style: 'heading', pageBreak: 'before' };
}

export function buildDocumentTitle(documentType: string, designName: string): Content[] {
  const fontSize = designName.length > MAX_LARGE_TITLE_LENGTH ? TITLE_FONT_SIZES.small : TITLE_FONT_SIZES.large;
  return [
    { text: documentType, bold: true, color: BRAND_COLORS.primary },
    { ...buildUserTitle(designName), fontSize, lineHeight: 1, marginBottom: SPACING.medium },
  ];
}
