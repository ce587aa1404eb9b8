import { getSectionItemGeometries, projectRectangle } from '@patiowright/core';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { listPartDimensions } from '../../../src/screens/Designer/elevation/dimensions';
import { createElevationLayout } from '../../../src/screens/Designer/elevation/layout';
import { createItemPart } from '../../../src/screens/Designer/parts';
import { buildStraightSpec, SINK_ITEM } from '../../support/designerSpecs';

const VIEWPORT = { windowX: 0, width: 390, height: 190 };

/** The sink ends at 25 in. */
function measureFromSinkToOutlet(offsetIn: number) {
  const spec = buildStraightSpec({ items: [SINK_ITEM, { id: 'outlet', productSku: 'OUT-LEVITON-GFCI-20', offsetIn }] });
  const [section] = spec.sections;
  const geometries = getSectionItemGeometries(section, spec.fuelType, STARTER_CATALOG);
  const [sink, outlet] = geometries.map(geometry => createItemPart(section, geometry));
  const layout = createElevationLayout(section, { side: 'front', geometries, viewport: VIEWPORT });
  const dimensions = listPartDimensions(layout, sink, { spec, catalog: STARTER_CATALOG });
  return {
    dimension: dimensions.find(({ id }) => id === outlet.id),
    outletBottom: projectRectangle(outlet.box, layout.projection).maxY,
  };
}

test('a label that fits its gap lies on its dimension line', () => {
  const { dimension } = measureFromSinkToOutlet(50);

  expect(dimension).toMatchObject({ text: '25″', labelY: dimension?.y });
});

test('a label that would hide a small neighbor lies below it', () => {
  const { dimension, outletBottom } = measureFromSinkToOutlet(26);

  expect(dimension?.labelY).toBeGreaterThan(outletBottom);
});
