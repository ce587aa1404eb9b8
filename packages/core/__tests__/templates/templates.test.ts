import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyCommand,
  DEFAULT_QUOTE_SETTINGS,
  DESIGN_TEMPLATES,
  FUEL_TYPES,
  getDesignWarnings,
  getOverallSize,
  LAYOUTS,
  priceDesign,
  validateDesignSpec,
} from '../../src';

test.each(LAYOUTS)('the %s layout has at least two templates', layout => {
  expect(DESIGN_TEMPLATES.filter(({ spec }) => spec.layout === layout).length).toBeGreaterThanOrEqual(2);
});

test.each(DESIGN_TEMPLATES)('$name is valid', ({ spec }) => {
  expect(validateDesignSpec(spec, STARTER_CATALOG)).toEqual([]);
});

test.each(DESIGN_TEMPLATES)('$name has no warnings', ({ spec }) => {
  expect(getDesignWarnings(spec, STARTER_CATALOG)).toEqual([]);
});

test.each(FUEL_TYPES)('every template accepts the fuel %s', fuelType => {
  const results = DESIGN_TEMPLATES.map(({ spec }) =>
    applyCommand(spec, { type: 'setFuelType', fuelType }, STARTER_CATALOG),
  );

  expect(results.filter(result => !result.ok)).toEqual([]);
});

test('an L fits a 12 x 10 ft corner for under $12,000', () => {
  const matchingTemplates = DESIGN_TEMPLATES.filter(({ spec }) => {
    const { widthIn, depthIn } = getOverallSize(spec);
    const { manufacturerTotalCents } = priceDesign(spec, STARTER_CATALOG, DEFAULT_QUOTE_SETTINGS);
    return spec.layout === 'L' && widthIn <= 144 && depthIn <= 120 && manufacturerTotalCents < 1_200_000;
  });

  expect(matchingTemplates).not.toHaveLength(0);
});

test.each(Object.entries({ FURNISHED_L_SPEC, LARGE_U_SPEC, ALL_FIELDS_SPEC }))(
  'the sample %s is valid',
  (_name, spec) => {
    expect(validateDesignSpec(spec, STARTER_CATALOG)).toEqual([]);
  },
);
