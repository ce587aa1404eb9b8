import fc from 'fast-check';
import {
  applyQuoteSettingsPatch,
  DEFAULT_QUOTE_SETTINGS,
  DELIVERY_SKU,
  mergeQuoteSettingsPatches,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '../../src';
import { assertProperty } from '../support/assertProperty';

const PERMIT_LINE = { description: 'Permit', qty: 1, unitCents: 25_000 };
const DEMOLITION_LINE = { description: 'Demolition', qty: 1, unitCents: 90_000 };
const SETTINGS: QuoteSettings = {
  ...DEFAULT_QUOTE_SETTINGS,
  fixedDepositCents: 100_000,
  addOns: [{ sku: DELIVERY_SKU, qty: 1 }],
  customLines: [PERMIT_LINE, DEMOLITION_LINE],
};

const patchArbitrary: fc.Arbitrary<QuoteSettingsPatch> = fc.record(
  {
    taxPct: fc.nat(30),
    fixedDepositCents: fc.constantFrom(null, 50_000),
    addOns: fc.dictionary(fc.constantFrom(DELIVERY_SKU, 'ADD-COVER'), fc.constantFrom(null, 1, 2)),
    customLines: fc.dictionary(
      fc.constantFrom('custom-0', 'custom-1', 'new'),
      fc.constantFrom(null, PERMIT_LINE, DEMOLITION_LINE),
    ),
  },
  { requiredKeys: [] },
);

function toUnorderedSettings({ addOns, customLines, ...rates }: QuoteSettings): object {
  return { ...rates, addOns: new Set(addOns), customLines: new Set(customLines) };
}

test('keeps everything that the patch omits', () => {
  expect(applyQuoteSettingsPatch(SETTINGS, { taxPct: 8 })).toMatchObject({ ...SETTINGS, taxPct: 8 });
});

test('null removes a fixed deposit, an add-on and a custom line', () => {
  const patch = { fixedDepositCents: null, addOns: { [DELIVERY_SKU]: null }, customLines: { 'custom-0': null } };

  expect(applyQuoteSettingsPatch(SETTINGS, patch)).toStrictEqual({
    ...DEFAULT_QUOTE_SETTINGS,
    customLines: [{ ...DEMOLITION_LINE, id: 'custom-1' }],
  });
});

test('an edited line keeps its position', () => {
  const { customLines } = applyQuoteSettingsPatch(SETTINGS, {
    customLines: { 'custom-0': { ...PERMIT_LINE, qty: 2 } },
  });

  expect(customLines).toMatchObject([{ description: 'Permit', qty: 2 }, DEMOLITION_LINE]);
});

test('applying a patch twice equals applying it once', () => {
  assertProperty(
    fc.property(patchArbitrary, patch => {
      const settings = applyQuoteSettingsPatch(SETTINGS, patch);
      expect(applyQuoteSettingsPatch(settings, patch)).toEqual(settings);
    }),
  );
});

test('a merged patch gives the values of its patches applied in order', () => {
  assertProperty(
    fc.property(patchArbitrary, patchArbitrary, (earlier, later) => {
      const expected = applyQuoteSettingsPatch(applyQuoteSettingsPatch(SETTINGS, earlier), later);
      const actual = applyQuoteSettingsPatch(SETTINGS, mergeQuoteSettingsPatches(earlier, later));
      expect(toUnorderedSettings(actual)).toEqual(toUnorderedSettings(expected));
    }),
  );
});
