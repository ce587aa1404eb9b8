import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyCommands,
  DEFAULT_FINISHES,
  defineDesignSpec,
  findItem,
  type Catalog,
  type CommandOfType,
  type DesignCommand,
  type DesignDefinition,
  type DesignIssue,
  type DesignSpec,
  type Layout,
  type PlacedItem,
  type Plunge,
} from '../../src';

type SectionOverrides = DesignDefinition['sections'][number];

/** Sizes are footprint x height x depth of the occupied box, in inches. */
const TEST_PRODUCT_SKUS = {
  grill: 'GRL-BLAZE-LTE-32', // 33 x 8.5 x 21.25
  griddle: 'GRD-BLACKSTONE-28', // 34 x 7.59 x 25.02
  oven: 'OVN-FONTANA-MARGHERITA', // 31 wide and 34 deep
  burner: 'BRN-BLAZE-DOUBLE', // 13 x 8.5 x 20.75
  sink: 'SNK-SUMMERSET-15', // 15 x 16.5 x 14.375
  fridge: 'FRG-COYOTE-24', // 24 x 33.25 x 22.75
  tallFridge: 'FRG-BLAZE-24', // 26 x 35.125 x 24.5
  door: 'DOR-BLAZE-SINGLE-18', // 17 x 22.5 x 2.5
  combo: 'CAB-BLAZE-COMBO-32', // 33 x 21.25 x 20.25
  drawers: 'CAB-BLAZE-DRAWERS-3', // 18 x 29.75 x 20.25
  outlet: 'OUT-LEVITON-GFCI-15', // 4 x 6 x 2.5
  gasShutoff: 'SHT-RCS-GAS-TIMER', // 8 x 8 x 4
  disconnect: 'SHT-EATON-DISCONNECT-60', // 6 x 8.5 x 3
  vent: 'VNT-BLAZE-14', // 14 x 6 x 1
};

export type TestProduct = keyof typeof TEST_PRODUCT_SKUS;

/** The item's id is `product`. */
export function buildItem(product: TestProduct, offsetIn: number, overrides: Partial<PlacedItem> = {}): PlacedItem {
  return { id: product, productSku: TEST_PRODUCT_SKUS[product], offsetIn, sideHint: 'front', ...overrides };
}

/** The default size fits the test grill exactly. */
export function buildPlunge(startIn: number, overrides: Partial<Plunge> = {}): Plunge {
  return { startIn, widthIn: 33, dropIn: 9, ...overrides };
}

export function buildSpec(layout: Layout, ...sections: SectionOverrides[]): DesignSpec {
  return defineDesignSpec({ layout, fuelType: 'naturalGas', finishes: DEFAULT_FINISHES, sections });
}

/** A straight design of one section, 96 x 36 x 30 in by default. */
export function buildSingleSectionSpec(section: SectionOverrides = {}): DesignSpec {
  return buildSpec('straight', section);
}

export function buildSpecWithItems(...items: PlacedItem[]): DesignSpec {
  return buildSingleSectionSpec({ items });
}

export function buildGrillSection(offsetIn: number, ...otherItems: PlacedItem[]): SectionOverrides {
  return { plunge: buildPlunge(offsetIn), items: [buildItem('grill', offsetIn), ...otherItems] };
}

export function buildAddCommand(
  product: TestProduct,
  overrides: Partial<CommandOfType<'addItem'>> = {},
): DesignCommand {
  return {
    type: 'addItem',
    sectionId: 'section-1',
    itemId: product,
    productSku: TEST_PRODUCT_SKUS[product],
    ...overrides,
  };
}

export function buildMoveCommand(itemId: string, overrides: Partial<CommandOfType<'moveItem'>>): DesignCommand {
  return { type: 'moveItem', itemId, sectionId: 'section-1', ...overrides };
}

export function buildResizeCommand(size: Partial<CommandOfType<'resizeSection'>>): DesignCommand {
  return { type: 'resizeSection', sectionId: 'section-1', ...size };
}

export function buildPlungeCommand(plunge: Plunge | null): DesignCommand {
  return { type: 'setPlunge', sectionId: 'section-1', plunge };
}

export function buildCatalogWithDiscontinued(sku: string): Catalog {
  const products = STARTER_CATALOG.products.map(product => ({ ...product, active: product.sku !== sku }));
  return { ...STARTER_CATALOG, products };
}

export function applyOrThrow(spec: DesignSpec, ...commands: DesignCommand[]): DesignSpec {
  const result = applyCommands(spec, commands, STARTER_CATALOG);
  if (!result.ok) {
    throw new Error(`Expected the commands to be accepted, received ${result.error.code}: ${result.error.message}`);
  }
  return result.spec;
}

export function getCommandError(spec: DesignSpec, ...commands: DesignCommand[]): DesignIssue {
  const result = applyCommands(spec, commands, STARTER_CATALOG);
  if (result.ok) {
    throw new Error(`Expected an error, but the commands were accepted: ${JSON.stringify(commands)}`);
  }
  return result.error;
}

export function applySuggestedFix(spec: DesignSpec, issue: DesignIssue | undefined): DesignSpec {
  if (!issue?.suggestedFix) {
    throw new Error(`Expected an issue with a suggestedFix, received ${JSON.stringify(issue)}`);
  }
  return applyOrThrow(spec, ...issue.suggestedFix.commands);
}

export function getOffsetIn(spec: DesignSpec, itemId: string): number | undefined {
  return findItem(spec, itemId)?.item.offsetIn;
}
