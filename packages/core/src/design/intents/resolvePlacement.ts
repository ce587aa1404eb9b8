import { findPlaceableProduct, getPlaceableProduct, type Catalog } from '../../catalog';
import { getFootprintWidthIn, type Span } from '../../geometry';
import { tryCommands } from '../commands/evaluateCommand';
import type { CommandOfType } from '../commandSchema';
import { hasCutoutSpacing, listOffsetsByDistance } from '../freeOffsets';
import { findItem, findSection, getSection } from '../lookup';
import type { DesignSpec, PlacedItem } from '../schema';
import { createSectionContext } from '../sectionContext';
import type { PlacementIntent } from './intentSchema';
import { getAreaRange, getRelativeRange, type OffsetRange, type PlacementSubject } from './offsetRange';

type PlacementCommand = CommandOfType<'addItem' | 'moveItem'>;
type PlacementContext = { spec: DesignSpec; command: PlacementCommand; catalog: Catalog };

/**
 * Converts the intent's position to an offset. An impossible placement still yields a command, whose error then
 * explains it. Returns undefined only when the anchor item is not on the section.
 */
export function resolvePlacement(
  spec: DesignSpec,
  { position, sideHint, ...fields }: PlacementIntent,
  catalog: Catalog,
): PlacementCommand | undefined {
  const command = { ...fields, sideHint: sideHint ?? undefined };
  const context = { spec, command, catalog };
  const subject = findSubject(context);
  if (!position || !subject) {
    return command;
  }
  if (position.kind === 'offset') {
    return { ...command, offsetIn: position.offsetIn };
  }
  if (position.kind === 'area') {
    const range = getAreaRange(position.area, subject);
    // A grill has no free offset until its plunge area exists, and its offset says where to add that area.
    const fallbackOffsetIn = subject.product.requiresPlunge ? range.targetIn : undefined;
    return { ...command, offsetIn: findFreeOffset(range, context) ?? fallbackOffsetIn };
  }
  const anchor = subject.section.items.find(item => item.id === position.anchorItemId);
  const range = anchor && getRelativeRange(position.relation, getFootprint(anchor, catalog), subject);
  return range && { ...command, offsetIn: findFreeOffset(range, context) ?? range.targetIn };
}

function findSubject({ spec, command, catalog }: PlacementContext): PlacementSubject | undefined {
  const sku = command.type === 'addItem' ? command.productSku : findItem(spec, command.itemId)?.item.productSku;
  const product = sku ? findPlaceableProduct(catalog, sku) : undefined;
  const section = findSection(spec, command.sectionId);
  return product && section && { section, product };
}

function getFootprint({ productSku, offsetIn }: PlacedItem, catalog: Catalog): Span {
  return { minX: offsetIn, maxX: offsetIn + getFootprintWidthIn(getPlaceableProduct(catalog, productSku)) };
}

/** The offset nearest the target that keeps the recommended frame between cut-outs, or else the nearest free one. */
function findFreeOffset(range: OffsetRange, context: PlacementContext): number | undefined {
  const { spec, command, catalog } = context;
  let nearestOffsetIn: number | undefined;
  for (const offsetIn of listOffsetsByDistance(range, range.targetIn)) {
    const editedSpec = tryCommands(spec, [{ ...command, offsetIn }], catalog);
    if (!editedSpec) {
      continue;
    }
    if (isItemSpaced({ ...context, spec: editedSpec })) {
      return offsetIn;
    }
    nearestOffsetIn ??= offsetIn;
  }
  return nearestOffsetIn;
}

function isItemSpaced({ spec, command, catalog }: PlacementContext): boolean {
  const context = createSectionContext(spec, getSection(spec, command.sectionId), catalog);
  return context.geometries.some(
    geometry => geometry.item.id === command.itemId && hasCutoutSpacing(geometry, context),
  );
}
