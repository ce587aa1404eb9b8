import type { DesignSpec, Section } from '../design/schema';
import type { Box } from './box';

export type CornerUnit = {
  id: string;
  previousSection: Section;
  nextSection: Section;
  /** In the coordinates of `nextSection`, where the unit ends at x = 0. */
  box: Box;
};

export type CornerNeighbors = { left: Section | undefined; right: Section | undefined };

export function getCornerUnits(spec: DesignSpec): CornerUnit[] {
  return spec.sections.flatMap(nextSection => {
    const previousSection = getCornerNeighbors(spec, nextSection).left;
    if (!previousSection) {
      return [];
    }
    const maxY = getCornerHeightIn(previousSection, nextSection);
    const box = { minX: -previousSection.depthIn, maxX: 0, minY: 0, maxY, minZ: -nextSection.depthIn, maxZ: 0 };
    return { id: `corner-${nextSection.index}`, previousSection, nextSection, box };
  });
}

/** The sections that a corner unit joins to either end of `section`. */
export function getCornerNeighbors({ sections }: DesignSpec, section: Section): CornerNeighbors {
  const nextSection: Section | undefined = sections[section.index + 1];
  return {
    left: section.angleDeg === 90 ? sections[section.index - 1] : undefined,
    right: nextSection?.angleDeg === 90 ? nextSection : undefined,
  };
}

export function getCornerHeightIn(first: Section, second: Section): number {
  return Math.min(first.heightIn, second.heightIn);
}
