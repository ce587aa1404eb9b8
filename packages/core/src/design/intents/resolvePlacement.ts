import { findPlaceableProduct, getPlaceableProduct, type Catalog } from '../../catalog';
import { getFootprintWidthIn, type Span } from '../../geometry';
import { applyCommand } from '../applyCommand';
import type { CommandOfType, DesignCommand } from '../commandSchema';
import { findItem, findSection } from '../lookup';
import type { DesignSpec, PlacedItem } from '../schema';
import {
  findFreeOffset,
  findOffsetAfterWidening,
  listPlacementCommands,
  type Placement,
  type PlacementCommand,
} from './findFreeOffset';
import type { DesignIntent, PlacementIntent, SectionArea } from './intentSchema';
import { mirrorPosition } from './mirrorPosition';
import { getAreaRange, getRelativeRange } from './offsetRange';

export type IntentContext = { spec: DesignSpec; catalog: Catalog; laterIntents: DesignIntent[] };

/**
 * Converts the intent's position to an offset. An impossible placement still yields a command, whose error then
 * explains it. Returns undefined only when the anchor item is not on the section.
 */
export function resolvePlacement(intent: PlacementIntent, context: IntentContext): DesignCommand[] | undefined {
  const { position: statedPosition, sideHint, ...fields } = intent;
  const command = { ...fields, sideHint: sideHint ?? undefined };
  const placement = createPlacement(command, context);
  if (!statedPosition || !placement) {
    return prependPlungeFix(command, context);
  }
  const side = sideHint ?? findItem(context.spec, intent.itemId)?.item.sideHint;
  const position = side === 'back' ? mirrorPosition(statedPosition, placement) : statedPosition;
  if (position.kind === 'offset') {
    return prependPlungeFix({ ...command, offsetIn: position.offsetIn }, context);
  }
  if (position.kind === 'area') {
    const offsetIn = findAreaOffset(position.area, placement);
    return offsetIn === undefined ? prependPlungeFix(command, context) : listPlacementCommands(offsetIn, placement);
  }
  const anchor = placement.section.items.find(item => item.id === position.anchorItemId);
  const range = anchor && getRelativeRange(position.relation, getFootprint(anchor, context.catalog), placement);
  return (
    range && prependPlungeFix({ ...command, offsetIn: findFreeOffset(range, placement) ?? range.targetIn }, context)
  );
}

/** Returns undefined when the command names an unknown section, item or product. */
function createPlacement(
  command: PlacementCommand,
  { spec, catalog, laterIntents }: IntentContext,
): Placement | undefined {
  const sku = command.type === 'addItem' ? command.productSku : findItem(spec, command.itemId)?.item.productSku;
  const product = sku ? findPlaceableProduct(catalog, sku) : undefined;
  const section = findSection(spec, command.sectionId);
  const alignedCommands = listAlignedCommands(command.itemId, laterIntents);
  return product && section && { spec, catalog, command, section, product, alignedCommands };
}

function listAlignedCommands(anchorItemId: string, intents: DesignIntent[]): CommandOfType<'addItem'>[] {
  return intents
    .filter(intent => intent.type === 'addItem')
    .filter(
      ({ position }) =>
        position?.kind === 'relative' && position.relation === 'alignedWith' && position.anchorItemId === anchorItemId,
    )
    .map(intent => ({ ...intent, sideHint: intent.sideHint ?? undefined }));
}

function findAreaOffset(area: SectionArea, placement: Placement): number | undefined {
  const offsetIn = findFreeOffset(getAreaRange(area, placement), placement);
  // Without an offset, the suggested fix would widen the section for this item alone.
  return offsetIn === undefined && placement.alignedCommands.length > 0 ? findOffsetAfterWidening(placement) : offsetIn;
}

/** A plunge area is part of placing a grill. Any other fix changes more than was asked, so it is only offered. */
function prependPlungeFix(command: PlacementCommand, { spec, catalog }: IntentContext): DesignCommand[] {
  const result = applyCommand(spec, command, catalog);
  const fixCommands = result.ok ? undefined : result.error.suggestedFix?.commands;
  return fixCommands?.every(step => step === command || step.type === 'setPlunge') ? fixCommands : [command];
}

function getFootprint({ productSku, offsetIn }: PlacedItem, catalog: Catalog): Span {
  return { minX: offsetIn, maxX: offsetIn + getFootprintWidthIn(getPlaceableProduct(catalog, productSku)) };
}
