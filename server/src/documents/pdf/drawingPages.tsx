import {
  buildCutoutSchedule,
  buildOverallDrawing,
  buildSectionDrawing,
  CUTOUT_NOTE,
  getProductLabel,
  getSectionTitle,
  getSvgAttributes,
  isTopMounted,
  listElevationSides,
  type Catalog,
  type DesignSpec,
  type Drawing,
  type DrawingSize,
  type Section,
} from '@patiowright/core';
import type { Content } from 'pdfmake/interfaces';
import { renderToStaticMarkup } from 'react-dom/server';
import { DrawingSvg } from '../DrawingSvg';
import { buildGrid, buildPageHeading, buildRule, buildSpecification, CONTENT_WIDTH, SPACING } from './layout';

export type DocumentDesign = { spec: DesignSpec; catalog: Catalog };
type LegendEntry = { key: string; label: string };

/** A drawing's labels are sized for a phone. Laying it out larger and reducing it gives them a print size. */
const PRINT_SCALE = 0.75;
/** The height that a section's page has for its views and their titles. */
const SECTION_VIEWS_HEIGHT = 560;
const VIEW_TITLE_HEIGHT = 36;
const KEYED_PLAN_HEIGHT = 350;

function getLayoutSize(printHeight: number): DrawingSize {
  return { width: CONTENT_WIDTH / PRINT_SCALE, height: printHeight / PRINT_SCALE };
}

/** Renders `drawings` at one scale, reduced as far as necessary for their total height to fit in `maxHeight`. */
function renderDrawings(drawings: Drawing[], maxHeight: number): Content[] {
  const sizes = drawings.map(drawing => getSvgAttributes(drawing.bounds));
  const totalHeight = sizes.reduce((height, size) => height + size.height, 0);
  const scale = Math.min(PRINT_SCALE, maxHeight / totalHeight, ...sizes.map(size => CONTENT_WIDTH / size.width));
  return drawings.map((drawing, index) => ({
    svg: renderToStaticMarkup(<DrawingSvg drawing={drawing} />),
    width: sizes[index].width * scale,
    alignment: 'center',
  }));
}

function buildOverallPlan({ spec, catalog }: DocumentDesign, maxHeight: number): Content {
  const { views } = buildOverallDrawing(spec, { catalog, size: getLayoutSize(maxHeight) });
  const drawings = views.map(view => view.drawing);
  return renderDrawings(drawings, maxHeight);
}

function listLegendEntries({ spec, catalog }: DocumentDesign): LegendEntry[] {
  return buildCutoutSchedule(spec, catalog)
    .filter(({ product }) => isTopMounted(product))
    .map(({ key, product }) => ({ key, label: getProductLabel(product) }));
}

/** The overall plan with a legend of the products that it shows. */
export function buildKeyedPlan(design: DocumentDesign): Content {
  const legend = listLegendEntries(design).map(({ key, label }) => ({
    columns: [{ text: key, bold: true, width: SPACING.large }, label],
    columnGap: 0,
  }));
  return [
    { stack: [buildOverallPlan(design, KEYED_PLAN_HEIGHT)], marginBottom: SPACING.large },
    buildGrid(legend),
    buildCutoutNote(),
  ];
}

function buildCutoutNote(): Content {
  return {
    text: `Finished sizes. Letters refer to the cut-out schedule. ${CUTOUT_NOTE}`,
    style: 'label',
    marginTop: SPACING.medium,
  };
}

export function buildSectionPages(design: DocumentDesign): Content[] {
  return design.spec.sections.map(section => buildSectionPage(design, section));
}

function buildSectionPage({ spec, catalog }: DocumentDesign, section: Section): Content {
  const viewCount = listElevationSides(section).length + 1;
  const drawingsHeight = SECTION_VIEWS_HEIGHT - viewCount * VIEW_TITLE_HEIGHT;
  const { views, specifications } = buildSectionDrawing(spec, section, {
    catalog,
    size: getLayoutSize(drawingsHeight / viewCount),
  });
  const drawings = views.map(view => view.drawing);
  return [
    buildPageHeading(getSectionTitle(spec, section)),
    buildGrid(specifications.map(buildSpecification)),
    renderDrawings(drawings, drawingsHeight).map((svg, index) => [
      { ...buildRule(CONTENT_WIDTH), marginTop: SPACING.medium },
      { text: views[index].title, style: 'subheading', marginTop: SPACING.small },
      svg,
    ]),
    buildCutoutNote(),
  ];
}
