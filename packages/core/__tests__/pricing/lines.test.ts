import {
  buildQuoteLines,
  createDesignSpec,
  DEFAULT_QUOTE_SETTINGS,
  DEFAULT_STEP_UP,
  groupQuoteLines,
  listDiscontinuedLines,
  priceDesign,
  type DesignDefinition,
  type Layout,
  type QuoteLine,
} from '../../src';
import { FURNISHED_L_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { buildCatalogWithDiscontinued, buildItem, buildSpec } from '../support/designBuilders';

const SINK = buildItem('sink', 2);

function buildLines(layout: Layout, sections: DesignDefinition['sections']): QuoteLine[] {
  return buildQuoteLines(buildSpec(layout, ...sections), STARTER_CATALOG);
}

function findQuantity(lines: QuoteLine[], sku: string): number | undefined {
  return lines.find(line => line.sku === sku)?.qty;
}

describe('buildQuoteLines', () => {
  test('prices the frame, countertop, siding and trim of an empty section', () => {
    expect(buildLines('straight', [{ widthIn: 96 }])).toMatchObject([
      { description: 'Island frame', qty: 8, unit: 'foot', unitCents: 24_000 },
      { description: 'Black pearl granite countertop', qty: 8, unit: 'foot', unitCents: 16_500 },
      { description: 'Ledgestone siding, natural', qty: 8, unit: 'foot', unitCents: 21_000 },
      { description: 'Matching corners', qty: 4, unit: 'each', unitCents: 4000 },
    ]);
  });

  test('rounds feet up for each section', () => {
    expect(findQuantity(buildLines('straight', [{ widthIn: 25 }, { widthIn: 25 }]), 'STR-FRAME')).toBe(6);
  });

  test.each([
    ['STR-STEP-UP', { stepUp: DEFAULT_STEP_UP }],
    ['STR-OVERHANG', { overhangIn: 12 }],
    ['STR-BACKSPLASH', { backsplashIn: 4 }],
  ])('prices %s along the section and its corner unit', (sku, part) => {
    expect(findQuantity(buildLines('L', [{ widthIn: 96, ...part }, { depthIn: 30 }]), sku)).toBe(11);
  });

  test.each<[Layout, string, number]>([
    ['L', 'STR-CORNER', 1],
    ['U', 'STR-CORNER', 2],
    ['island', 'TRM-MATCHING', 4],
    ['L', 'TRM-MATCHING', 5],
    ['U', 'TRM-MATCHING', 6],
  ])('gives layout %s a %s quantity of %d', (layout, sku, expectedQuantity) => {
    expect(findQuantity(buildQuoteLines(createDesignSpec(layout), STARTER_CATALOG), sku)).toBe(expectedQuantity);
  });

  test('prices each plunge area once', () => {
    expect(findQuantity(buildQuoteLines(FURNISHED_L_SPEC, STARTER_CATALOG), 'STR-PLUNGE')).toBe(1);
  });

  test('counts equal products on one line', () => {
    expect(findQuantity(buildLines('L', [{ items: [SINK] }, { items: [SINK] }]), SINK.productSku)).toBe(2);
  });

  test('lists a customer-supplied product on its own line at no cost', () => {
    const lines = buildLines('L', [{ items: [SINK] }, { items: [{ ...SINK, isCustomerSupplied: true }] }]);

    expect(lines.filter(line => line.sku === SINK.productSku)).toMatchObject([
      { qty: 1, unitCents: 29_000 },
      { qty: 1, unitCents: 0, isCustomerSupplied: true },
    ]);
  });
});

describe('priceDesign', () => {
  const price = priceDesign(createDesignSpec('straight'), STARTER_CATALOG, {
    ...DEFAULT_QUOTE_SETTINGS,
    markupPct: 10,
    addOns: [{ sku: 'ADD-DELIVERY', qty: 1 }],
    customLines: [{ description: 'Demolition', qty: 1, unitCents: 45_000 }],
  });

  test('counts add-ons, but no custom lines or markup, in the manufacturer total', () => {
    expect(price.manufacturerTotalCents).toBe(508_000 + 65_000);
  });

  test('totals each group that has lines', () => {
    expect(groupQuoteLines(price.lines)).toMatchObject([
      { title: 'Island and finishes', costCents: 508_000, markedUpCents: 558_800 },
      { title: 'Add-ons and custom', costCents: 110_000, markedUpCents: 121_000 },
    ]);
  });
});

describe('listDiscontinuedLines', () => {
  const catalog = buildCatalogWithDiscontinued(SINK.productSku);

  test('returns the line of a discontinued product', () => {
    expect(listDiscontinuedLines(buildLines('island', [{ items: [SINK] }]), catalog)).toMatchObject([
      { sku: SINK.productSku },
    ]);
  });

  test('ignores a customer-supplied product', () => {
    const lines = buildLines('island', [{ items: [{ ...SINK, isCustomerSupplied: true }] }]);

    expect(listDiscontinuedLines(lines, catalog)).toEqual([]);
  });
});
