import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  createDesignSpec,
  DEFAULT_STEP_UP,
  diffDesignSpecs,
  type DesignChange,
  type DesignCommand,
  type DesignSpec,
} from '../../src';
import {
  applyOrThrow,
  buildAddCommand,
  buildItem,
  buildMoveCommand,
  buildPlunge,
  buildPlungeCommand,
  buildResizeCommand,
  buildSingleSectionSpec,
  buildSpec,
} from '../support/designBuilders';

const sectionId = 'section-1';

function diffCommands(spec: DesignSpec, ...commands: DesignCommand[]): DesignChange[] {
  return diffDesignSpecs(spec, applyOrThrow(spec, ...commands), STARTER_CATALOG);
}

test('equal designs have no changes', () => {
  expect(diffDesignSpecs(createDesignSpec('U'), createDesignSpec('U'), STARTER_CATALOG)).toEqual([]);
});

test('lists each change with its own price', () => {
  const changes = diffCommands(
    createDesignSpec('L'),
    buildResizeCommand({ widthIn: 108 }),
    buildAddCommand('sink', { offsetIn: 47 }),
    buildAddCommand('door', { offsetIn: 46 }),
  );

  expect(changes).toMatchObject([
    { kind: 'resized', title: 'Width 96 → 108 in', detail: 'Left section', priceDeltaCents: 61500 },
    { kind: 'added', title: 'Drop-in sink', detail: 'Left section, 47″ from the left', priceDeltaCents: 29000 },
    { kind: 'added', title: 'Single door', detail: 'Left section, under the sink', priceDeltaCents: 30999 },
  ]);
});

test.each<[string, string, number, DesignCommand]>([
  ['Drop-in sink removed', 'Left section', -29000, { type: 'removeItem', itemId: 'sink' }],
  [
    'Drop-in sink moved',
    'Right section, back, 24″ from the left',
    0,
    buildMoveCommand('sink', { sectionId: 'section-2', offsetIn: 9, sideHint: 'back' }),
  ],
  [
    'Drop-in sink replaced',
    'Summerset 15 in drop-in sink with faucet → Coyote 16 in sink, no faucet',
    20900,
    { type: 'replaceItem', itemId: 'sink', productSku: 'SNK-COYOTE-16' },
  ],
  ['Drop-in sink', 'Already owned', -29000, { type: 'setCustomerSupplied', itemId: 'sink', isCustomerSupplied: true }],
  ['Raised bar', 'Left section, 6″ high, 6″ deep', 120000, { type: 'setStepUp', sectionId, stepUp: DEFAULT_STEP_UP }],
  ['Seating overhang 15 → 12 in', 'Left section', 0, { type: 'setOverhang', sectionId, overhangIn: 12 }],
  ['Seating overhang removed', 'Left section', -80000, { type: 'setOverhang', sectionId, overhangIn: 0 }],
  ['Plunge area', 'Left section, 33″ × 9″, 40″ from the left', 22500, buildPlungeCommand(buildPlunge(40))],
  ['Right section added', '8′ wide', 492000, { type: 'addSection' }],
  ['Right section removed', '4′ wide', -246000, { type: 'removeSection', sectionId: 'section-2' }],
  ['Layout', 'Straight → L-shaped', 179000, { type: 'setLayout', layout: 'L' }],
  ['Siding', 'Ledgestone → Stucco', -144000, { type: 'setFinishes', sidingId: 'SID-STUCCO' }],
  ['Fuel', 'Natural gas → Propane', 0, { type: 'setFuelType', fuelType: 'propane' }],
  ['Mirrored', 'Left and right swapped', 0, { type: 'mirrorDesign' }],
])('describes one command as "%s: %s"', (title, detail, priceDeltaCents, command) => {
  const spec = buildSpec('straight', { overhangIn: 15, items: [buildItem('sink', 10)] }, { widthIn: 48 });

  expect(diffCommands(spec, command)).toMatchObject([{ title, detail, priceDeltaCents }]);
});

test('lists the items of a removed section with their own prices', () => {
  const spec = buildSpec('straight', { items: [buildItem('sink', 10)] }, {});

  expect(diffCommands(spec, { type: 'removeSection', sectionId })).toMatchObject([
    { title: 'Left section removed', priceDeltaCents: -492000 },
    { title: 'Drop-in sink removed', priceDeltaCents: -29000 },
  ]);
});

test('treats a product of another category under a reused id as another item', () => {
  const spec = buildSingleSectionSpec({ items: [buildItem('sink', 10, { id: 'item-1' })] });

  const changes = diffCommands(
    spec,
    { type: 'removeItem', itemId: 'item-1' },
    buildAddCommand('outlet', { itemId: 'item-1' }),
  );

  expect(changes.map(change => change.title)).toEqual(['Drop-in sink removed', 'Outlet']);
});
