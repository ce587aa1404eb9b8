import {
  drawItemSymbol,
  drawSectionBody,
  getElevationLayers,
  getSectionItemGeometries,
  projectRectangle,
  projectShapes,
  type FuelType,
  type ItemGeometry,
  type Section,
} from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { DrawingLayer } from '../../../components/drawing/DrawingLayer';
import { TONE_COLORS, type Tone } from '../../../constants/colors';
import { SELECTED_BORDER_WIDTH } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useCatalog } from '../../../hooks/useCatalog';
import type { MovablePart } from '../parts';
import type { ElevationLayout } from './layout';

type SectionDrawingProps = {
  layout: ElevationLayout;
  /** The section of `layout`, or its preview during a drag. */
  section: Section;
  fuelType: FuelType;
  activePart: MovablePart | undefined;
  activeTone: Tone;
};

type ItemSymbolProps = { layout: ElevationLayout; geometry: ItemGeometry; tone?: Tone };
type HighlightProps = { layout: ElevationLayout; part: MovablePart; tone: Tone };

const PLUNGE_FILL_OPACITY = 0.15;

export function SectionDrawing({ layout, section, fuelType, activePart, activeTone }: SectionDrawingProps) {
  const { side, projection, width, height } = layout;
  const geometries = getSectionItemGeometries(section, fuelType, useCatalog());
  const activeItem = activePart?.kind === 'item' ? activePart.geometry.item : undefined;
  const { background, foreground } = getElevationLayers(
    geometries.filter(({ item }) => item !== activeItem),
    section,
    side,
  );
  const renderItem = (geometry: ItemGeometry) => (
    <MemoizedItemSymbol key={geometry.item.id} layout={layout} geometry={geometry} />
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      {background.map(renderItem)}
      <DrawingLayer primitives={projectShapes(drawSectionBody(section, side), projection)} />
      {foreground.map(renderItem)}
      {activePart && <Highlight layout={layout} part={activePart} tone={activeTone} />}
    </Svg>
  );
}

function ItemSymbol({ layout, geometry, tone }: ItemSymbolProps) {
  const shapes = drawItemSymbol(geometry, layout.section, layout.side);
  return <DrawingLayer primitives={projectShapes(shapes, layout.projection)} tone={tone} />;
}

function listSymbolInputs({ layout, geometry, tone }: ItemSymbolProps): unknown[] {
  return [geometry, tone, layout.section.heightIn, layout.inchesPerPoint, layout.projection({ x: 0, y: 0 })];
}

// Compared by value, because an edit rebuilds the layout and the geometry of the items that did not move.
const MemoizedItemSymbol = memo(ItemSymbol, (previous, next) =>
  isEqual(listSymbolInputs(previous), listSymbolInputs(next)),
);

function Highlight({ layout, part, tone }: HighlightProps) {
  const color = useAppTheme().colors[TONE_COLORS[tone].content];
  if (part.kind === 'item') {
    return <ItemSymbol layout={layout} geometry={part.geometry} tone={tone} />;
  }
  const { minX, maxX, minY, maxY } = projectRectangle(part.box, layout.projection);
  return (
    <Rect
      x={minX}
      y={minY}
      width={maxX - minX}
      height={maxY - minY}
      fill={color}
      fillOpacity={PLUNGE_FILL_OPACITY}
      stroke={color}
      strokeWidth={SELECTED_BORDER_WIDTH}
    />
  );
}
