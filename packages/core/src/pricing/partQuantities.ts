import type { DesignSpec, Layout, Section } from '../design/schema';
import { getBackLengthIn, getCornerUnits } from '../geometry';
import { INCHES_PER_FOOT } from '../units';

export type QuantityUnit = 'foot' | 'each';
export type PartQuantity = { sku: string; qty: number; unit: QuantityUnit };

const TRIM_COUNT_BY_LAYOUT: Record<Layout, number> = { straight: 4, island: 4, L: 5, U: 6 };

/** Lists the structure and finish parts that `spec` uses. Feet are rounded up for each section. */
export function listPartQuantities(spec: DesignSpec): PartQuantity[] {
  const { sections, finishes, layout } = spec;
  const widthFt = sumWholeFeet(sections.map(section => section.widthIn));
  const sumBackFeet = (hasPart: (section: Section) => boolean) =>
    sumWholeFeet(sections.filter(hasPart).map(section => getBackLengthIn(spec, section)));

  const quantities: PartQuantity[] = [
    { sku: 'STR-FRAME', unit: 'foot', qty: widthFt },
    { sku: 'STR-CORNER', unit: 'each', qty: getCornerUnits(spec).length },
    { sku: 'STR-PLUNGE', unit: 'each', qty: sections.filter(section => section.plunge).length },
    { sku: 'STR-STEP-UP', unit: 'foot', qty: sumBackFeet(section => section.stepUp !== undefined) },
    { sku: 'STR-OVERHANG', unit: 'foot', qty: sumBackFeet(section => section.overhangIn > 0) },
    { sku: 'STR-BACKSPLASH', unit: 'foot', qty: sumBackFeet(section => section.backsplashIn > 0) },
    { sku: finishes.countertopId, unit: 'foot', qty: widthFt },
    { sku: finishes.sidingId, unit: 'foot', qty: widthFt },
    { sku: finishes.trimId, unit: 'each', qty: TRIM_COUNT_BY_LAYOUT[layout] },
  ];
  return quantities.filter(quantity => quantity.qty > 0);
}

function sumWholeFeet(lengthsIn: number[]): number {
  return lengthsIn.reduce((totalFt, lengthIn) => totalFt + Math.ceil(lengthIn / INCHES_PER_FOOT), 0);
}
