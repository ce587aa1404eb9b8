import { createDesignSpec, CUTOUT_NOTE, DEFAULT_FINISHES, defineDesignSpec } from '@patiowright/core';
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
    ['a cut-out with its position', 'A Coyote 24 in refrigerator Left 23¾ × 22¾ × 33¼ Front 4⅛″ 0″'],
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

test('gives a back cut-out the same position in the Back view and in the schedule', async () => {
  const items = [{ productSku: 'VNT-BLAZE-14', offsetIn: 32, sideHint: 'back' as const }];
  const sections = [{ widthIn: 120, items }];
  const spec = defineDesignSpec({ layout: 'island', fuelType: 'propane', finishes: DEFAULT_FINISHES, sections });

  const { text } = await renderDrawings({ spec });

  expect(text).toMatch(/continued .* Back .*74⅝″.* For the installer .* Back 74⅝″/);
});

describe('a kitchen with three crowded sections', () => {
  let pageTexts: string[];

  beforeAll(async () => {
    ({ pageTexts } = await renderDrawings({ spec: LARGE_U_SPEC }));
  });

  test('fits the top and front of each section on one page, with the note on cut-outs', () => {
    const pagePattern = new RegExp(`^\\w+ section .* Top .* Front .*${CUTOUT_NOTE}`);

    expect(pageTexts.filter(pageText => pagePattern.test(pageText))).toHaveLength(3);
  });

  test('draws the back of each section on a page of its own', () => {
    expect(pageTexts.filter(pageText => /^\w+ section, continued .* Back /.test(pageText))).toHaveLength(3);
  });
});

test('a design without products does not refer to the cut-out schedule', async () => {
  const { text } = await renderDrawings({ spec: createDesignSpec('straight') });

  expect(text).not.toContain('Letters refer');
});
