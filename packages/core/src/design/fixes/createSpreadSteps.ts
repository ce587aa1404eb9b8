import { getSpanCenterX, type Span } from '../../geometry';
import { SECTION_WIDTH_LIMITS } from '../limits';
import type { SectionContext } from '../sectionContext';
import { createWidenStep, type FixStep } from './fixStep';
import { createShiftCommands } from './shiftCommands';

export type SideLengths = { leftIn: number; rightIn: number };

/**
 * Inserts `gaps` on both sides of the plunge area, by widening the section and shifting its items to the right.
 * All other distances stay the same unless the section reaches its maximum width. The steps are not verified.
 */
export function createSpreadSteps(context: SectionContext, plungeSpan: Span, gaps: SideLengths): FixStep[] {
  const { section, geometries } = context;
  const totalGapIn = gaps.leftIn + gaps.rightIn;
  const rightItems = geometries.filter(({ occupiedBox }) => getSpanCenterX(occupiedBox) > plungeSpan.maxX);
  const plungeItems = geometries.filter(
    geometry => getSpanCenterX(geometry.occupiedBox) >= plungeSpan.minX && !rightItems.includes(geometry),
  );
  const commands = [
    ...createShiftCommands(section, { geometries: rightItems, hasPlunge: false }, totalGapIn),
    ...createShiftCommands(section, { geometries: plungeItems, hasPlunge: true }, gaps.leftIn),
  ];
  const shiftStep = { phrase: 'move items over', commands };
  const widthIn = Math.min(section.widthIn + totalGapIn, SECTION_WIDTH_LIMITS.maxIn);
  return widthIn > section.widthIn ? [createWidenStep(section, widthIn), shiftStep] : [shiftStep];
}
