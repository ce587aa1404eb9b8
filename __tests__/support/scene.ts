import {
  DEFAULT_FINISHES,
  defineDesignSpec,
  getSection,
  getSectionPlacements,
  toPlanPoint,
  type DesignDefinition,
  type DesignSpec,
  type Layout,
  type Point3,
} from '@patiowright/core';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { frameBoxes, getViewport } from '../../src/scene/camera/framing';
import { projectPoint } from '../../src/scene/camera/projection';
import type { ScreenPoint } from '../../src/scene/camera/types';
import { getDefaultAngles } from '../../src/scene/camera/viewAngles';
import type { ViewContext } from '../../src/scene/interaction/types';
import { listSilhouetteBoxes } from '../../src/scene/kitchen/boxes';

export type SectionPoint = Point3 & { sectionId: string };

export const VIEW_SIZE = { width: 390, height: 400 };

/** Visible points of FURNISHED_L_SPEC. */
export const SINK_CENTER: SectionPoint = { sectionId: 'section-1', x: 54.5, y: 36, z: -15 };
export const FRIDGE_CENTER: SectionPoint = { sectionId: 'section-1', x: 16, y: 17, z: 0 };

export function buildSceneSpec(layout: Layout, sections: DesignDefinition['sections']): DesignSpec {
  return defineDesignSpec({ layout, sections, fuelType: 'naturalGas', finishes: DEFAULT_FINISHES });
}

/** `spec` as a KitchenView of VIEW_SIZE without insets frames it. */
export function buildViewContext(spec: DesignSpec, angles = getDefaultAngles(spec)): ViewContext {
  const pose = frameBoxes(listSilhouetteBoxes(spec, STARTER_CATALOG), { viewport: getViewport(VIEW_SIZE), angles });
  return { spec, catalog: STARTER_CATALOG, pose };
}

export function projectSectionPoint({ spec, pose }: ViewContext, point: SectionPoint): ScreenPoint {
  return projectPoint(pose, toPlanPoint(getSectionPlacements(spec)[getSection(spec, point.sectionId).index], point));
}
