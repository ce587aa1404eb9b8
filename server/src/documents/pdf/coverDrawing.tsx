import {
  BRAND_COLORS,
  buildCutoutSchedule,
  buildFrontIllustration,
  getSectionTitle,
  getSvgAttributes,
} from '@patiowright/core';
import type { Content } from 'pdfmake/interfaces';
import { renderToStaticMarkup } from 'react-dom/server';
import { DrawingSvg } from '../DrawingSvg';
import type { DocumentDesign } from './drawingPages';
import { CONTENT_WIDTH, SPACING } from './layout';

const PANEL_PADDING = 32;
const CAPTION_HEIGHT = 24;
const MAX_DRAWING_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;

/** The front of the section with the most products, on a tinted panel of at most `maxHeight`. */
export function buildCoverDrawing({ spec, catalog }: DocumentDesign, maxHeight: number): Content {
  const [section] = [...spec.sections].sort((first, second) => second.items.length - first.items.length);
  const entries = buildCutoutSchedule(spec, catalog).filter(entry => entry.section.id === section.id);
  const drawing = buildFrontIllustration({ spec, section, entries, scale: MAX_DRAWING_WIDTH / section.widthIn });
  const size = getSvgAttributes(drawing.bounds);
  const maxDrawingHeight = maxHeight - 2 * PANEL_PADDING - CAPTION_HEIGHT;
  const width = Math.min(MAX_DRAWING_WIDTH, (size.width * maxDrawingHeight) / size.height);

  const stack: Content[] = [
    { svg: renderToStaticMarkup(<DrawingSvg drawing={drawing} />), width, marginTop: PANEL_PADDING },
    { text: `${getSectionTitle(spec, section)}, from the front`, style: 'label', margin: [0, SPACING.medium] },
  ];
  return {
    layout: 'noBorders',
    table: { widths: ['*'], body: [[{ stack, alignment: 'center', fillColor: BRAND_COLORS.scene }]] },
  };
}
