import fc from 'fast-check';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyCommand,
  createDesignSpec,
  DESIGN_TEMPLATES,
  FUEL_TYPES,
  LAYOUTS,
  listActiveParts,
  listActivePlaceableProducts,
  SECTION_SIDES,
  type DesignCommand,
  type DesignSpec,
} from '../../src';
import { applySuggestedFix } from './designBuilders';

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

// Lengths reach past their limits, and ids can be unknown or in use.
const sectionId = fc.constantFrom('section-1', 'section-1', 'section-2', 'section-3');
const itemId = fc.integer({ min: 1, max: 24 }).map(itemNumber => `item-${itemNumber}`);
const productSku = fc.constantFrom(...listActivePlaceableProducts(STARTER_CATALOG).map(product => product.sku));
const sidingId = fc.constantFrom(...listActiveParts(STARTER_CATALOG, 'siding').map(part => part.sku));
const shortLength = fc.integer({ min: 0, max: 20 });
const position = {
  offsetIn: makeOptional(fc.integer({ min: -2, max: 130 })),
  sideHint: makeOptional(fc.constantFrom(...SECTION_SIDES)),
};
const plunge = fc.record({ startIn: fc.nat(100), widthIn: fc.integer({ min: 8, max: 80 }), dropIn: shortLength });

export const commandArbitrary: fc.Arbitrary<DesignCommand> = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('addItem'), sectionId, itemId, productSku, ...position }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('moveItem'), sectionId, itemId, ...position }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('replaceItem'), itemId, productSku }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('setPlunge'), sectionId, plunge: fc.option(plunge) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('resizeSection'),
      sectionId,
      widthIn: makeOptional(fc.integer({ min: 20, max: 245 })),
      heightIn: makeOptional(fc.integer({ min: 28, max: 46 })),
      depthIn: makeOptional(fc.integer({ min: 22, max: 44 })),
    }),
  },
  fc.record({
    type: fc.constant('setStepUp'),
    sectionId,
    stepUp: fc.option(fc.record({ heightIn: shortLength, depthIn: shortLength })),
  }),
  fc.record({ type: fc.constant('setOverhang'), sectionId, overhangIn: shortLength }),
  fc.record({ type: fc.constant('setBacksplash'), sectionId, backsplashIn: shortLength }),
  fc.record({ type: fc.constant('removeItem'), itemId }),
  fc.record({ type: fc.constant('setCustomerSupplied'), itemId, isCustomerSupplied: fc.boolean() }),
  fc.record({ type: fc.constant('addSection') }),
  fc.record({ type: fc.constant('removeSection'), sectionId }),
  fc.record({ type: fc.constant('setLayout'), layout: fc.constantFrom(...LAYOUTS) }),
  fc.record({ type: fc.constant('setFinishes'), sidingId }),
  fc.record({ type: fc.constant('setFuelType'), fuelType: fc.constantFrom(...FUEL_TYPES) }),
  fc.record({ type: fc.constant('mirrorDesign') }),
);

const initialSpec = fc.constantFrom(...LAYOUTS.map(createDesignSpec), ...DESIGN_TEMPLATES.map(({ spec }) => spec));

/** The successive designs of an editing session in which the user accepts every suggested fix. */
export const editHistoryArbitrary: fc.Arbitrary<DesignSpec[]> = fc
  .tuple(initialSpec, fc.array(commandArbitrary, { maxLength: 40, size: 'max' }))
  .map(([spec, commands]) => {
    const history = [spec];
    for (const command of commands) {
      history.push(applyWithFix(history[history.length - 1], command));
    }
    return history;
  });

export const editedSpecArbitrary: fc.Arbitrary<DesignSpec> = editHistoryArbitrary.map(
  history => history[history.length - 1],
);

function applyWithFix(spec: DesignSpec, command: DesignCommand): DesignSpec {
  const result = applyCommand(spec, command, STARTER_CATALOG);
  if (result.ok) {
    return result.spec;
  }
  return result.error.suggestedFix ? applySuggestedFix(spec, result.error) : spec;
}
