import type { Catalog } from '../catalog';
import type { DesignSpec, Section } from '../design/schema';
import { getCutoutSize, getSectionItemGeometries, type ItemGeometry } from '../geometry';
import { formatMixedNumber } from '../units';

/** An item with the letter that marks it in every drawing of the design. */
export type ScheduleEntry = ItemGeometry & { key: string; section: Section };

export const CUTOUT_NOTE = 'Check cut-outs against the appliance before cutting.';

// I and O are omitted because they resemble digits.
const KEY_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Lists the design's items by section and from left to right. */
export function buildCutoutSchedule(spec: DesignSpec, catalog: Catalog): ScheduleEntry[] {
  return spec.sections
    .flatMap(section =>
      getSectionItemGeometries(section, spec.fuelType, catalog)
        .sort((first, second) => first.item.offsetIn - second.item.offsetIn)
        .map(geometry => ({ ...geometry, section })),
    )
    .map((entry, index) => ({ ...entry, key: formatKey(index) }));
}

/** Width, depth and height in inches: `23¾ × 22¾ × 33¼`. */
export function formatCutoutSize({ product, cutoutBox }: ScheduleEntry): string {
  if (!cutoutBox) {
    return 'No cut-out';
  }
  const { widthIn, depthIn, heightIn } = getCutoutSize(product);
  return [widthIn, depthIn, heightIn].map(formatMixedNumber).join(' × ');
}

/** Counts like spreadsheet columns: A to Z, then AA, AB. */
function formatKey(index: number): string {
  const prefix = index < KEY_LETTERS.length ? '' : formatKey(Math.floor(index / KEY_LETTERS.length) - 1);
  return prefix + KEY_LETTERS[index % KEY_LETTERS.length];
}
