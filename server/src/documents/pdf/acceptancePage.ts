import { BRAND_COLORS, formatDate, getSeatCount, isDeliveryIncluded, type Quote } from '@patiowright/core';
import type { Column, Content } from 'pdfmake/interfaces';
import { buildTotalsPanel } from './pricePanel';
import { buildPageHeading, buildRule, SPACING } from './layout';
import { buildUserText } from './userText';

const SIGNATURE_HEIGHT = 44;
const SIGNATURE_FIELDS = [
  { label: 'Signature', width: 210 },
  { label: 'Printed name', width: 170 },
  { label: 'Date', width: 96 },
];

/** The page has the totals, so that it is complete when it is signed and returned on its own. */
export function buildAcceptancePage(quote: Quote): Content[] {
  const terms = quote.snapshot.company?.terms;
  return [
    buildPageHeading('Total and acceptance'),
    buildTotalsPanel(quote),
    { text: 'About this quote', style: 'subheading' },
    { ul: listConditions(quote) },
    terms ? [{ text: 'Terms', style: 'subheading' }, buildUserText(terms)] : [],
    buildSignatureBlock(quote),
  ];
}

function listConditions({ version, expiresAt, timeZone, snapshot }: Quote): string[] {
  const hasSeating = snapshot.spec.sections.some(section => getSeatCount(snapshot.spec, section) > 0);
  return [
    `Prices are valid until ${formatDate(expiresAt, timeZone)}.`,
    `The kitchen is built to the drawings that follow, which show version ${version} of the design.`,
    isDeliveryIncluded(snapshot)
      ? 'Delivery is included.'
      : 'Delivery is not included unless it is listed under Pricing.',
    ...(hasSeating ? ['Stools are not included.'] : []),
  ];
}

function buildSignatureBlock({ number }: Quote): Content {
  const columns = SIGNATURE_FIELDS.map(({ label, width }): Column => ({
    width,
    stack: [buildRule(width, BRAND_COLORS.text), { text: label, style: 'label', marginTop: SPACING.small }],
  }));
  return {
    stack: [
      { text: 'Acceptance', style: 'subheading' },
      `By signing, you accept quote ${number} with its drawings and terms.`,
      { columns, columnGap: SPACING.large, marginTop: SIGNATURE_HEIGHT },
    ],
    unbreakable: true,
  };
}
