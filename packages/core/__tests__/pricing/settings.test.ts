import {
  createDesignSpec,
  DEFAULT_QUOTE_SETTINGS,
  quoteSettingsSchema,
  validateQuoteSettings,
  type CustomLine,
  type QuoteSettings,
} from '../../src';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';

const DELIVERY = { sku: 'ADD-DELIVERY', qty: 1 };

function buildCustomLine(overrides: Partial<CustomLine> = {}): CustomLine {
  return { description: 'Demolition', qty: 1, unitCents: 10_000, ...overrides };
}

describe('quoteSettingsSchema', () => {
  test('accepts the defaults', () => {
    expect(quoteSettingsSchema.parse(DEFAULT_QUOTE_SETTINGS)).toEqual(DEFAULT_QUOTE_SETTINGS);
  });

  test.each<[string, Partial<QuoteSettings>]>([
    ['Markup can be 0% to 300%.', { markupPct: 300.001 }],
    ['Tax can be 0% to 30%.', { taxPct: -1 }],
    ['Deposit can be 1% to 100%.', { depositPct: 0 }],
    ['Use up to 3 decimals.', { taxPct: 8.4251 }],
    ['Enter a deposit of at least $1.00.', { fixedDepositCents: 0 }],
    ['List each add-on once.', { addOns: [DELIVERY, DELIVERY] }],
    ['Describe this line.', { customLines: [buildCustomLine({ description: ' ' })] }],
    ['Use up to 2 decimals.', { customLines: [buildCustomLine({ qty: 1.005 })] }],
    ['A quote can have up to 200 custom lines.', { customLines: Array.from({ length: 201 }, () => buildCustomLine()) }],
  ])('reports "%s"', (message, overrides) => {
    expect(quoteSettingsSchema.safeParse({ ...DEFAULT_QUOTE_SETTINGS, ...overrides }).error?.issues).toMatchObject([
      { message },
    ]);
  });
});

describe('validateQuoteSettings, for a design that costs $5,080', () => {
  function listInvalidFields(overrides: Partial<QuoteSettings>): string[] {
    const settings = { ...DEFAULT_QUOTE_SETTINGS, ...overrides };
    return validateQuoteSettings(createDesignSpec('straight'), STARTER_CATALOG, settings).map(error => error.path);
  }

  test('accepts a discount that leaves exactly the manufacturer total', () => {
    expect(listInvalidFields({ markupPct: 100, customLines: [buildCustomLine({ unitCents: -254_000 })] })).toEqual([]);
  });

  test('rejects a discount that leaves less than the manufacturer total', () => {
    expect(listInvalidFields({ markupPct: 100, customLines: [buildCustomLine({ unitCents: -254_001 })] })).toEqual([
      'customLines',
    ]);
  });

  test('rejects a total above the amount limit', () => {
    expect(listInvalidFields({ customLines: [buildCustomLine({ qty: 1000, unitCents: 1_000_000 })] })).toEqual([
      'customLines',
    ]);
  });

  test('rejects a fixed deposit above the total', () => {
    expect(listInvalidFields({ fixedDepositCents: 508_001 })).toEqual(['fixedDepositCents']);
  });

  test('rejects a product that is not an add-on', () => {
    expect(listInvalidFields({ addOns: [{ sku: 'STR-FRAME', qty: 1 }] })).toEqual(['addOns']);
  });
});
