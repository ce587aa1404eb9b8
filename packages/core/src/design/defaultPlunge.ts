import type { Catalog } from '../catalog';
import { getUsableSpan } from '../geometry';
import { tryCommands } from './commands/evaluateCommand';
import { listOffsetsByDistance } from './freeOffsets';
import type { DesignSpec, Plunge, Section } from './schema';

// Fits the common 32 in grills.
const DEFAULT_PLUNGE_WIDTH_IN = 33;
const DEFAULT_PLUNGE_DROP_IN = 9;

/** A plunge area at the free position nearest the center, or at the center when no position is free. */
export function getDefaultPlunge(spec: DesignSpec, section: Section, catalog: Catalog): Plunge {
  const { minX, maxX } = getUsableSpan(section);
  const widthIn = Math.min(DEFAULT_PLUNGE_WIDTH_IN, maxX - minX);
  const starts = listOffsetsByDistance({ minIn: minX, maxIn: maxX - widthIn }, (section.widthIn - widthIn) / 2);
  const candidates = starts.map(startIn => ({ startIn, widthIn, dropIn: DEFAULT_PLUNGE_DROP_IN }));
  const freePlunge = candidates.find(plunge =>
    tryCommands(spec, [{ type: 'setPlunge', sectionId: section.id, plunge }], catalog),
  );
  return freePlunge ?? candidates[0];
}
