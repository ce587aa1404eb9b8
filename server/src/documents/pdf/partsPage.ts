import { buildQuoteLines, formatLineQuantity, type QuoteLine } from '@patiowright/core';
import type { Content } from 'pdfmake/interfaces';
import { describeModel } from '../describeModel';
import type { DocumentDesign } from './drawingPages';
import { buildPageHeading, buildTable, type TableColumn } from './layout';
import { buildUserText } from './userText';

const PART_COLUMNS: TableColumn[] = [
  { title: 'Part', share: 0.56 },
  { title: 'Model number', share: 0.34 },
  { title: 'Quantity', share: 0.1, style: 'figure' },
];

export function buildPartsPage(design: DocumentDesign): Content[] {
  const rows = buildQuoteLines(design.spec, design.catalog).map(line => [
    buildLineDescription(line),
    buildUserText(describeModel(line, design)),
    { text: formatLineQuantity(line), style: 'figure' },
  ]);
  return [buildPageHeading('Parts'), buildTable(PART_COLUMNS, rows)];
}

export function buildLineDescription({ description, isCustomerSupplied }: QuoteLine): Content {
  const text = buildUserText(description);
  return isCustomerSupplied ? [text, { text: 'Supplied by the customer, not shipped', style: 'label' }] : text;
}
