import type { DesignSpec, Section, SectionSide } from '../design/schema';
import {
  getBoundingSpan,
  getDistanceFromLeftIn,
  getOverallDepthIn,
  getRearTopHeightIn,
  isTopMounted,
} from '../geometry';
import { buildElevationView } from './elevationView';
import { fitScale, type DrawingOptions } from './scale';
import { buildCutoutSchedule, type ScheduleEntry } from './schedule';
import { listSectionSpecifications, type Specification } from './specifications';
import { buildTopView } from './topView';
import type { Drawing } from './types';

export type DrawingView = { title: string; drawing: Drawing };

type CutoutLocation = { viewTitle: string; fromLeftIn: number | null };

/** One tab of the Plans screen, or one section's pages in a PDF. */
export type DrawingSheet = { views: DrawingView[]; specifications: Specification[]; schedule: ScheduleEntry[] };

const TOP_TITLE = 'Top';
const SIDE_TITLES: Record<SectionSide, string> = { front: 'Front', back: 'Back' };

/** Returns the sides that get an elevation: the front, and the back if it has items. */
function listElevationSides(section: Section): SectionSide[] {
  return section.items.some(item => item.sideHint === 'back') ? ['front', 'back'] : ['front'];
}

/** Draws the top view and the elevations of `section` at one scale. */
export function buildSectionDrawing(
  spec: DesignSpec,
  section: Section,
  { catalog, size }: DrawingOptions,
): DrawingSheet {
  const entries = buildCutoutSchedule(spec, catalog).filter(entry => entry.section.id === section.id);
  const tallestViewIn = Math.max(
    getOverallDepthIn(section),
    getRearTopHeightIn(section),
    ...entries.map(entry => entry.bodyBox.maxY),
  );
  const input = { spec, section, entries, scale: fitScale({ width: section.widthIn, height: tallestViewIn }, size) };

  const views = [
    { title: TOP_TITLE, drawing: buildTopView(input) },
    ...listElevationSides(section).map(side => ({
      title: SIDE_TITLES[side],
      drawing: buildElevationView(input, side),
    })),
  ];
  return { views: alignViews(views), specifications: listSectionSpecifications(spec, section), schedule: entries };
}

/** Returns the view that dimensions the entry's cut-out, and the cut-out's distance from the left end of that view. */
export function locateCutout({ item, product, section, cutoutBox }: ScheduleEntry): CutoutLocation {
  const viewTitle = isTopMounted(product) ? TOP_TITLE : SIDE_TITLES[item.sideHint];
  const side = isTopMounted(product) ? 'front' : item.sideHint;
  return { viewTitle, fromLeftIn: cutoutBox ? getDistanceFromLeftIn(section, cutoutBox, side) : null };
}

/** Gives all views the same horizontal bounds, so that the section's ends line up when they are stacked. */
function alignViews(views: DrawingView[]): DrawingView[] {
  const span = getBoundingSpan(views.map(view => view.drawing.bounds));
  return views.map(({ title, drawing }) => ({
    title,
    drawing: { ...drawing, bounds: { ...drawing.bounds, ...span } },
  }));
}
