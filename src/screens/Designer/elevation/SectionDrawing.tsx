import {
  drawItemSymbol,
  drawSectionBody,
  getElevationLayers,
  getSectionItemGeometries,
  projectShapes,
  type FuelType,
  type ItemGeometry,
  type Section,
} from '@patiowright/core';
import Svg from 'react-native-svg';
import { DrawingLayer } from '../../../components/drawing/DrawingLayer';
import { memoizeByValue } from '../../../components/memoizeByValue';
import { useCatalog } from '../../../hooks/useCatalog';
import { listProjectionInputs, type ElevationLayout } from './layout';

type SectionDrawingProps = {
  layout: ElevationLayout;
  /** The section of `layout` or its preview during a drag, without the highlighted item. */
  section: Section;
  fuelType: FuelType;
};

/** A phone rasterizes a whole Svg again when any of its elements changes, so the item that moves is not among them. */
export const SectionDrawing = memoizeByValue(PlainSectionDrawing, ({ layout, section, fuelType }) => [
  section,
  fuelType,
  layout.width,
  listProjectionInputs(layout),
]);

function PlainSectionDrawing({ layout, section, fuelType }: SectionDrawingProps) {
  const { side, projection, width, height } = layout;
  const geometries = getSectionItemGeometries(section, fuelType, useCatalog());
  const { background, foreground } = getElevationLayers(geometries, section, side);
  const renderItem = (geometry: ItemGeometry) => (
    <ItemSymbol key={geometry.item.id} layout={layout} geometry={geometry} />
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      {background.map(renderItem)}
      <DrawingLayer primitives={projectShapes(drawSectionBody(section, side), projection)} />
      {foreground.map(renderItem)}
    </Svg>
  );
}

const ItemSymbol = memoizeByValue(PlainItemSymbol, ({ layout, geometry }) => [
  geometry,
  layout.section.heightIn,
  listProjectionInputs(layout),
]);

function PlainItemSymbol({ layout, geometry }: { layout: ElevationLayout; geometry: ItemGeometry }) {
  const shapes = drawItemSymbol(geometry, layout.section, layout.side);
  return <DrawingLayer primitives={projectShapes(shapes, layout.projection)} />;
}
