import {
  buildCutoutSchedule,
  buildOverallDrawing,
  buildSectionDrawing,
  CUTOUT_NOTE,
  getProductLabel,
  getSectionTitle,
  getSvgAttributes,
  isTopMounted,
  type Catalog,
  type DesignSpec,
  type Drawing,
  type DrawingSize,
  type DrawingView,
  type Specification,
} from '@patiowright/core';
import type { Content } from 'pdfmake/interfaces';
import { renderToStaticMarkup } from 'react-dom/server';
import { DrawingSvg } from '../DrawingSvg';
import { buildGrid, buildPageHeading, buildRule, buildSpecification, CONTENT_WIDTH, SPACING } from './layout';

export type DocumentDesign = { spec: DesignSpec; catalog: Catalog };

/** A drawing's labels are sized for a phone. Laying it out larger and reducing it gives them a print size. */
const PRINT_SCALE = 0.75;
const VIEWS_PER_PAGE = 2;
/** The height that a section's page has for its drawings, without their titles. */
const SECTION_DRAWINGS_HEIGHT = 488;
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

/** The overall plan with a legend of the products that it shows. */
export function buildKeyedPlan(design: DocumentDesign): Content {
  const legend = buildCutoutSchedule(design.spec, design.catalog)
    .filter(({ product }) => isTopMounted(product))
    .map(({ key, product }) => ({
      columns: [{ text: key, bold: true, width: SPACING.large }, getProductLabel(product)],
      columnGap: 0,
    }));
  return [
    { stack: [buildOverallPlan(design, KEYED_PLAN_HEIGHT)], marginBottom: SPACING.large },
    buildGrid(legend),
    buildCutoutNote({ hasProducts: legend.length > 0 }),
  ];
}

function buildCutoutNote({ hasProducts }: { hasProducts: boolean }): Content {
  return {
    text: hasProducts ? `Finished sizes. Letters refer to the cut-out schedule. ${CUTOUT_NOTE}` : 'Finished sizes.',
    style: 'label',
    marginTop: SPACING.medium,
  };
}

/** Each section has a page with its top and front views, and a second page if it has a back view. */
export function buildSectionPages({ spec, catalog }: DocumentDesign): Content[] {
  const size = getLayoutSize(SECTION_DRAWINGS_HEIGHT / VIEWS_PER_PAGE);
  return spec.sections.flatMap(section => {
    const title = getSectionTitle(spec, section);
    const { views, specifications } = buildSectionDrawing(spec, section, { catalog, size });
    const buildPage = (heading: string, pageViews: DrawingView[]): Content => [
      buildViewsPage(heading, pageViews, specifications),
      buildCutoutNote({ hasProducts: section.items.length > 0 }),
    ];
    const firstPage = buildPage(title, views.slice(0, VIEWS_PER_PAGE));
    const remainingViews = views.slice(VIEWS_PER_PAGE);
    return remainingViews.length > 0 ? [firstPage, buildPage(`${title}, continued`, remainingViews)] : [firstPage];
  });
}

function buildViewsPage(heading: string, views: DrawingView[], specifications: Specification[]): Content {
  const drawings = views.map(view => view.drawing);
  return [
    buildPageHeading(heading),
    buildGrid(specifications.map(buildSpecification)),
    renderDrawings(drawings, SECTION_DRAWINGS_HEIGHT).map((svg, index) => [
      { ...buildRule(CONTENT_WIDTH), marginTop: SPACING.medium },
      { text: views[index].title, style: 'subheading', marginTop: SPACING.small },
      svg,
    ]),
  ];
}
