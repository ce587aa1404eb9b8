import type { ItemGeometry } from '../../geometry';
import type { DesignCommand } from '../commandSchema';
import type { Section } from '../schema';

/** Items that move by the same distance, with the plunge area if `hasPlunge`. */
export type ItemGroup = { geometries: ItemGeometry[]; hasPlunge: boolean };

type Move = { startIn: number; command: DesignCommand };

/** A negative `shiftIn` moves left. The leading part moves first, so that none runs into one that has yet to move. */
export function createShiftCommands(
  { id: sectionId, plunge }: Section,
  group: ItemGroup,
  shiftIn: number,
): DesignCommand[] {
  const moves = group.geometries
    .filter(({ product }) => !product.requiresPlunge)
    .map(({ item }): Move => ({
      startIn: item.offsetIn,
      command: { type: 'moveItem', itemId: item.id, sectionId, offsetIn: item.offsetIn + shiftIn },
    }));
  if (plunge && group.hasPlunge) {
    const shiftedPlunge = { ...plunge, startIn: plunge.startIn + shiftIn };
    moves.push({ startIn: plunge.startIn, command: { type: 'setPlunge', sectionId, plunge: shiftedPlunge } });
  }
  return moves.sort((first, second) => Math.sign(shiftIn) * (second.startIn - first.startIn)).map(move => move.command);
}
