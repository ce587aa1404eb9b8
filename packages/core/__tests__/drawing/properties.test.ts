import fc from 'fast-check';
import { LARGE_U_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  buildOverallDrawing,
  buildSectionDrawing,
  getSectionItemGeometries,
  parseLength,
  type DesignSpec,
  type Drawing,
} from '../../src';
import { doRectanglesOverlap, getLabelBounds } from '../../src/drawing/bounds';
import { measureOpenings } from '../../src/drawing/chains';
import { assertProperty } from '../support/assertProperty';
import { editedSpecArbitrary } from '../support/designArbitraries';
import { buildItem, buildSingleSectionSpec } from '../support/designBuilders';

const NARROW_SPEC = buildSingleSectionSpec({
  widthIn: 24,
  items: [buildItem('sink', 2), buildItem('door', 2), buildItem('outlet', 18)],
});
const OUTLET_ROW_SPEC = buildSingleSectionSpec({
  widthIn: 240,
  items: Array.from({ length: 59 }, (_, index) => buildItem('outlet', 2 + 4 * index, { id: `outlet-${index}` })),
});

function listDrawings(spec: DesignSpec, width: number): Drawing[] {
  const options = { catalog: STARTER_CATALOG, size: { width, height: 260 } };
  const sheets = [
    buildOverallDrawing(spec, options),
    ...spec.sections.map(section => buildSectionDrawing(spec, section, options)),
  ];
  return sheets.flatMap(sheet => sheet.views.map(view => view.drawing));
}

function listLabelCollisions({ primitives }: Drawing): string[] {
  const labels = primitives
    .filter(primitive => primitive.kind === 'label')
    .map(label => ({ ...label, ...getLabelBounds(label) }));
  return labels.flatMap((first, index) =>
    labels
      .slice(index + 1)
      .filter(second => doRectanglesOverlap(first, second))
      .map(second => `${first.text} and ${second.text}`),
  );
}

test.each([
  ['a full 24 in section', NARROW_SPEC],
  ['a U of crowded 240 in sections', LARGE_U_SPEC],
  ['a 240 in row of adjoining outlets', OUTLET_ROW_SPEC],
])('no labels collide in %s on a small phone', (_, spec) => {
  expect(listDrawings(spec, 260).flatMap(listLabelCollisions)).toEqual([]);
});

test('no labels collide in any design at any width', () => {
  assertProperty(
    fc.property(editedSpecArbitrary, fc.integer({ min: 240, max: 800 }), (spec, width) => {
      expect(listDrawings(spec, width).flatMap(listLabelCollisions)).toEqual([]);
    }),
  );
});

test("the printed lengths of each cut-out chain add up to the section's width", () => {
  assertProperty(
    fc.property(editedSpecArbitrary, ({ sections: [section], fuelType }) => {
      const cutouts = getSectionItemGeometries(section, fuelType, STARTER_CATALOG).flatMap(
        ({ cutoutBox }) => cutoutBox ?? [],
      );

      for (const { segments } of measureOpenings(cutouts, section.widthIn, positionIn => positionIn)) {
        expect(segments.reduce((totalIn, { text }) => totalIn + Number(parseLength(text)), 0)).toBe(section.widthIn);
      }
    }),
  );
});
