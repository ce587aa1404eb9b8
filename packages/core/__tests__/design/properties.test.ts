import fc from 'fast-check';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyCommand,
  applyCommands,
  buildQuoteLines,
  designSpecSchema,
  diffDesignSpecs,
  findItem,
  getDesignWarnings,
  listActivePlaceableProducts,
  previewCommand,
  validateDesignSpec,
  type DesignSpec,
} from '../../src';
import { assertProperty } from '../support/assertProperty';
import { listOverlapsByBruteForce } from '../support/bruteForceOverlaps';
import { commandArbitrary, editedSpecArbitrary, editHistoryArbitrary } from '../support/designArbitraries';
import { applyOrThrow, applySuggestedFix, buildItem, buildSingleSectionSpec } from '../support/designBuilders';

const PRODUCT_SKUS = listActivePlaceableProducts(STARTER_CATALOG).map(product => product.sku);

function assertForEditedSpecs(assertSpec: (spec: DesignSpec) => void): void {
  assertProperty(fc.property(editedSpecArbitrary, assertSpec));
}

function calculatePriceCents(spec: DesignSpec): number {
  return buildQuoteLines(spec, STARTER_CATALOG).reduce((totalCents, line) => totalCents + line.qty * line.unitCents, 0);
}

test('the brute-force check detects an overlap', () => {
  const spec = buildSingleSectionSpec({ items: [buildItem('fridge', 10), buildItem('sink', 20)] });

  expect(listOverlapsByBruteForce(spec)).toEqual(['fridge and sink']);
});

test('no sequence of accepted commands gives an overlap', () => {
  const property = fc.property(editHistoryArbitrary, history => {
    expect(history.flatMap(listOverlapsByBruteForce)).toEqual([]);
  });

  assertProperty(property);
});

test('a command is rejected as an overlap only when it gives one', () => {
  const property = fc.property(editedSpecArbitrary, fc.array(commandArbitrary, { minLength: 10 }), (spec, commands) => {
    const falseRejections = commands
      .map(command => previewCommand(spec, command, STARTER_CATALOG))
      .filter(preview => preview.error?.code === 'overlap' && listOverlapsByBruteForce(preview.spec).length === 0);

    expect(falseRejections).toEqual([]);
  });

  assertProperty(property);
});

test('a design that was validated edit by edit passes the full validation', () => {
  assertForEditedSpecs(spec => {
    expect(validateDesignSpec(spec, STARTER_CATALOG)).toEqual([]);
  });
});

test('every fix offered for a rejected command succeeds', () => {
  const property = fc.property(editedSpecArbitrary, commandArbitrary, (spec, command) => {
    const result = applyCommand(spec, command, STARTER_CATALOG);
    const fix = result.ok ? undefined : result.error.suggestedFix;
    fc.pre(fix !== undefined);

    expect(applyCommands(spec, fix.commands, STARTER_CATALOG).ok).toBe(true);
  });

  assertProperty(property);
});

test('every fix offered for a warning leaves fewer warnings', () => {
  assertForEditedSpecs(spec => {
    const warnings = getDesignWarnings(spec, STARTER_CATALOG);

    for (const warning of warnings.filter(({ suggestedFix }) => suggestedFix)) {
      expect(getDesignWarnings(applySuggestedFix(spec, warning), STARTER_CATALOG).length).toBeLessThan(warnings.length);
    }
  });
});

test('mirroring twice changes nothing', () => {
  assertForEditedSpecs(spec => {
    expect(applyOrThrow(spec, { type: 'mirrorDesign' }, { type: 'mirrorDesign' })).toStrictEqual(spec);
  });
});

test('a design is identical after a round trip through JSON and the schema', () => {
  assertForEditedSpecs(spec => {
    expect(designSpecSchema.parse(JSON.parse(JSON.stringify(spec)))).toStrictEqual(spec);
  });
});

test('the price deltas of the changes sum to the price difference', () => {
  const property = fc.property(editedSpecArbitrary, editedSpecArbitrary, (before, after) => {
    const changes = diffDesignSpecs(before, after, STARTER_CATALOG);

    const deltaSumCents = changes.reduce((totalCents, change) => totalCents + change.priceDeltaCents, 0);
    expect(deltaSumCents).toBe(calculatePriceCents(after) - calculatePriceCents(before));
  });

  assertProperty(property);
});

test.each([
  ['default', buildSingleSectionSpec()],
  ['smallest', buildSingleSectionSpec({ widthIn: 24, heightIn: 30, depthIn: 24 })],
])('every catalog product can be placed on the %s section, directly or with one fix', (_size, spec) => {
  const unplaceableSkus = PRODUCT_SKUS.filter(productSku => {
    const result = applyCommand(
      spec,
      { type: 'addItem', sectionId: 'section-1', itemId: 'item-1', productSku },
      STARTER_CATALOG,
    );
    const editedSpec = result.ok ? result.spec : applySuggestedFix(spec, result.error);
    return !findItem(editedSpec, 'item-1');
  });

  expect(unplaceableSkus).toEqual([]);
});
