import { CUTOUT_NOTE, DEFAULT_FINISHES, defineDesignSpec } from '@patiowright/core';
import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { renderDrawingsPdf, type DrawingsPdfInput } from '../../src/documents/pdf/drawingsPdf';
import { readPdf, type PdfContent } from '../support/pdf';

async function renderDrawings(overrides: Partial<DrawingsPdfInput> = {}): Promise<PdfContent> {
  const input = { designName: 'Lakeview patio', version: 4, spec: FURNISHED_L_SPEC, catalog: STARTER_CATALOG };
  const { content } = await renderDrawingsPdf({ ...input, ...overrides });
  return readPdf(content);
}

describe('a furnished kitchen', () => {
  let text: string;

  beforeAll(async () => {
    ({ text } = await renderDrawings());
  });

  test('has no prices', () => {
    expect(text).not.toContain('$');
  });

  test.each([
    ['the finishes', 'Siding Ledgestone, natural Corner trim Bronze corners'],
    ['a gas model number with its fuel', 'BLZ-4LTE3-NG · Natural gas'],
    ['a cut-out with its position', 'A Coyote 24 in refrigerator Left 23¾ × 22¾ × 33¼ 4⅛″ 0″'],
    ['the gas load', 'Gas load, natural gas 80,000 BTU/h'],
    ['the powered products', 'GFCI-protected supply 24 in refrigerator (A)'],
    ['the water connections', 'Supply and drain Drop-in sink (C)'],
  ])('lists %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

test('lists an ice maker under the water connections', async () => {
  const sections = [{ items: [{ productSku: 'FRG-BLAZE-ICE-15', offsetIn: 10 }] }];
  const spec = defineDesignSpec({ layout: 'island', fuelType: 'propane', finishes: DEFAULT_FINISHES, sections });

  const { text } = await renderDrawings({ spec });

  expect(text).toContain('Supply and drain 15 in ice maker (A)');
});

test('prints no gas load when no appliance has a known rating', async () => {
  const sections = [{ items: [{ productSku: 'OVN-SUMMERSET-24', offsetIn: 10 }] }];
  const spec = defineDesignSpec({ layout: 'island', fuelType: 'propane', finishes: DEFAULT_FINISHES, sections });

  const { text } = await renderDrawings({ spec });

  expect(text).toContain('Gas load, propane Not listed Pizza oven (A), see rating plate');
});

test('lists the propane version of a gas model in a propane kitchen', async () => {
  const { text } = await renderDrawings({ spec: { ...FURNISHED_L_SPEC, fuelType: 'propane' } });

  expect(text).toContain('Propane version of BLZ-4LTE3-NG');
});

test('marks a customer-supplied product as not shipped', async () => {
  const { text } = await renderDrawings({ spec: ALL_FIELDS_SPEC });

  expect(text).toContain('Blaze 24 in refrigerator Supplied by the customer, not shipped');
});

test('prints HTML tags in a design name as plain text', async () => {
  const { text } = await renderDrawings({ designName: '<b>Deck & bar</b>' });

  expect(text).toContain('<b>Deck & bar</b>');
});

test('fits each crowded section on one page, with the note on cut-outs', async () => {
  const { pageTexts } = await renderDrawings({ spec: LARGE_U_SPEC });

  const sectionPagePattern = new RegExp(`^\\w+ section .* Top .* Front .* Back .*${CUTOUT_NOTE}`);
  expect(pageTexts.filter(pageText => sectionPagePattern.test(pageText))).toHaveLength(3);
});
