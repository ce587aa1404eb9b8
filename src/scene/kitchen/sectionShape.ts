import { getBackGeometry, getSectionBox, type DesignSpec, type ItemGeometry, type Section } from '@patiowright/core';
import type { Bounds } from '../mesh/types';
import { listSectionOpenings } from './sectionOpenings';
import { getSectionSlabs } from './sectionSlabs';
import { getWallBounds, toBounds } from './slabBounds';
import type { BodyShape, OutsideEdge } from './types';

/** The body of `section`, with a cut-out for each of `geometries`. */
export function getSectionShape(spec: DesignSpec, section: Section, geometries: ItemGeometry[]): BodyShape {
  const { barBox, overhangBoxes } = getBackGeometry(spec, section);
  const { counter, counterCutouts, slabs } = getSectionSlabs(spec, section);
  const openings = listSectionOpenings(section, geometries);
  const frontWall = getWallBounds(getSectionBox(section));
  const backWall = barBox ? getWallBounds(barBox) : frontWall;
  const isFirst = section.index === 0;
  const isLast = section.index === spec.sections.length - 1;
  return {
    walls: barBox ? [frontWall, backWall] : [frontWall],
    wallCutouts: openings.filter(opening => opening.cutsWalls).map(opening => opening.bounds),
    counter,
    counterCutouts: counterCutouts.concat(
      openings.filter(opening => opening.cutsCounter).map(opening => opening.bounds),
    ),
    slabs: slabs.concat(openings.flatMap(opening => opening.shelf ?? [])),
    overhangs: overhangBoxes.map(toBounds),
    outsideEdges: [
      ...(isFirst ? listEndEdges(frontWall, backWall, 'left') : []),
      ...(isLast ? listEndEdges(frontWall, backWall, 'right') : []),
    ],
  };
}

function listEndEdges(frontWall: Bounds, backWall: Bounds, end: 'left' | 'right'): OutsideEdge[] {
  const signX = end === 'left' ? -1 : 1;
  return [
    { x: frontWall[end], z: frontWall.front, top: frontWall.top, signX, signZ: 1 },
    { x: backWall[end], z: backWall.back, top: backWall.top, signX, signZ: -1 },
  ];
}
