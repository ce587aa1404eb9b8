import type { DesignSpec, Section } from '../design/schema';
import type { PlanRectangle, Point3 } from './box';

/** The transform from a section's coordinates to plan coordinates: a rotation about +y, then a translation. */
export type SectionPlacement = {
  section: Section;
  /** The section's front left corner, on the ground. */
  origin: Point3;
  /** Counterclockwise from above: π/2 for the left arm of an L or a U, and -π/2 for the right arm of a U. */
  rotationYRad: number;
};

const QUARTER_TURN_RAD = Math.PI / 2;

/** Returns one placement for each section, in the order of `spec.sections`. */
export function getSectionPlacements({ sections }: DesignSpec): SectionPlacement[] {
  const [firstSection, ...laterSections] = sections;
  const hasCorner = laterSections.some(section => section.angleDeg === 90);
  const placements: SectionPlacement[] = [
    {
      section: firstSection,
      origin: { x: 0, y: 0, z: hasCorner ? firstSection.widthIn : 0 },
      rotationYRad: hasCorner ? QUARTER_TURN_RAD : 0,
    },
  ];
  for (const section of laterSections) {
    const previous = placements[placements.length - 1];
    placements.push({
      section,
      origin: toPlanPoint(previous, { x: previous.section.widthIn, y: 0, z: 0 }),
      rotationYRad: previous.rotationYRad - (section.angleDeg === 90 ? QUARTER_TURN_RAD : 0),
    });
  }
  return placements;
}

export function toPlanPoint({ origin, rotationYRad }: SectionPlacement, sectionPoint: Point3): Point3 {
  const rotated = rotateAboutY(sectionPoint, rotationYRad);
  return { x: origin.x + rotated.x, y: rotated.y, z: origin.z + rotated.z };
}

export function toSectionPoint({ origin, rotationYRad }: SectionPlacement, planPoint: Point3): Point3 {
  return rotateAboutY({ x: planPoint.x - origin.x, y: planPoint.y, z: planPoint.z - origin.z }, -rotationYRad);
}

export function toPlanRectangle(placement: SectionPlacement, rectangle: PlanRectangle): PlanRectangle {
  const first = toPlanPoint(placement, { x: rectangle.minX, y: 0, z: rectangle.minZ });
  const second = toPlanPoint(placement, { x: rectangle.maxX, y: 0, z: rectangle.maxZ });
  return {
    minX: Math.min(first.x, second.x),
    maxX: Math.max(first.x, second.x),
    minZ: Math.min(first.z, second.z),
    maxZ: Math.max(first.z, second.z),
  };
}

function rotateAboutY(point: Point3, angleRad: number): Point3 {
  // angleRad is a multiple of a quarter turn, so rounding removes only floating-point error.
  const cosine = Math.round(Math.cos(angleRad));
  const sine = Math.round(Math.sin(angleRad));
  return { x: point.x * cosine + point.z * sine, y: point.y, z: point.z * cosine - point.x * sine };
}
