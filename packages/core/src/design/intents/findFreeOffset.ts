import { findPlaceableProduct, type Catalog } from '../../catalog';
import { clamp, getFootprintWidthIn, getItemOffsetLimits } from '../../geometry';
import { replaceSection } from '../commands/edit';
import { tryCommands } from '../commands/evaluateCommand';
import type { CommandOfType, DesignCommand } from '../commandSchema';
import { getPlungeDropIn } from '../fixes/findPlungeSteps';
import { hasCutoutSpacing, listOffsetsByDistance } from '../freeOffsets';
import { SECTION_WIDTH_LIMITS } from '../limits';
import { getSection } from '../lookup';
import type { DesignSpec } from '../schema';
import { createSectionContext } from '../sectionContext';
import type { OffsetRange, PlacementSubject } from './offsetRange';

export type PlacementCommand = CommandOfType<'addItem' | 'moveItem'>;

export type Placement = PlacementSubject & {
  spec: DesignSpec;
  catalog: Catalog;
  command: PlacementCommand;
  /** The items that will be added above or below this one, such as a sink's door. */
  alignedCommands: CommandOfType<'addItem'>[];
};

/** The offset nearest the target that keeps the recommended frame between cut-outs, or else the nearest free one. */
export function findFreeOffset(range: OffsetRange, placement: Placement): number | undefined {
  let nearestOffsetIn: number | undefined;
  for (const offsetIn of listOffsetsByDistance(range, range.targetIn)) {
    const editedSpec = tryCommands(placement.spec, listTrialCommands(offsetIn, placement), placement.catalog);
    if (!editedSpec) {
      continue;
    }
    if (isItemSpaced(editedSpec, placement)) {
      return offsetIn;
    }
    nearestOffsetIn ??= offsetIn;
  }
  return nearestOffsetIn;
}

/** The lowest offset that would be free if the section were wider. */
export function findOffsetAfterWidening(placement: Placement): number | undefined {
  const section = { ...placement.section, widthIn: SECTION_WIDTH_LIMITS.maxIn };
  const range = { ...getItemOffsetLimits(section, placement.product), targetIn: 0 };
  return findFreeOffset(range, { ...placement, section, spec: replaceSection(placement.spec, section) });
}

/** Places the item at `offsetIn`, in a new plunge area if it needs one and the section has none. */
export function listPlacementCommands(offsetIn: number, { section, product, command }: Placement): DesignCommand[] {
  const itemCommand = { ...command, offsetIn };
  if (!product.requiresPlunge || section.plunge) {
    return [itemCommand];
  }
  const plunge = { startIn: offsetIn, widthIn: getFootprintWidthIn(product), dropIn: getPlungeDropIn(product) };
  return [{ type: 'setPlunge', sectionId: section.id, plunge }, itemCommand];
}

function listTrialCommands(offsetIn: number, placement: Placement): DesignCommand[] {
  const centerX = offsetIn + getFootprintWidthIn(placement.product) / 2;
  return [
    ...listPlacementCommands(offsetIn, placement),
    ...placement.alignedCommands.map(command => centerCommand(command, centerX, placement)),
  ];
}

function centerCommand(
  command: CommandOfType<'addItem'>,
  centerX: number,
  { section, catalog }: Placement,
): DesignCommand {
  const product = findPlaceableProduct(catalog, command.productSku);
  if (!product) {
    return command;
  }
  const { minIn, maxIn } = getItemOffsetLimits(section, product);
  const centeredOffsetIn = centerX - getFootprintWidthIn(product) / 2;
  return { ...command, offsetIn: clamp(centeredOffsetIn, minIn, maxIn) };
}

function isItemSpaced(editedSpec: DesignSpec, { command, catalog }: Placement): boolean {
  const context = createSectionContext(editedSpec, getSection(editedSpec, command.sectionId), catalog);
  return context.geometries.some(
    geometry => geometry.item.id === command.itemId && hasCutoutSpacing(geometry, context),
  );
}
