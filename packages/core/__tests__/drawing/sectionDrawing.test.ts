import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  buildOverallDrawing,
  buildSectionDrawing,
  createDesignSpec,
  type DesignSpec,
  type DrawingSheet,
} from '../../src';
import { buildItem, buildPlunge, buildSingleSectionSpec, buildSpec } from '../support/designBuilders';

const OPTIONS = { catalog: STARTER_CATALOG, size: { width: 700, height: 500 } };

function drawFirstSection(spec: DesignSpec): DrawingSheet {
  return buildSectionDrawing(spec, spec.sections[0], OPTIONS);
}

function listLabelTexts({ views }: DrawingSheet, viewTitle: string): string[] {
  return views
    .filter(view => view.title === viewTitle)
    .flatMap(view => view.drawing.primitives)
    .flatMap(primitive => (primitive.kind === 'label' ? primitive.text : []));
}

describe('buildSectionDrawing', () => {
  test('has no back view when the back has no items', () => {
    const sheet = drawFirstSection(buildSingleSectionSpec({ items: [buildItem('vent', 10)] }));

    expect(sheet.views.map(view => view.title)).toEqual(['Top', 'Front']);
  });

  test('draws an item on the back in the back view only', () => {
    const sheet = drawFirstSection(buildSingleSectionSpec({ items: [buildItem('vent', 10, { sideHint: 'back' })] }));

    expect(sheet.views.filter(({ title }) => listLabelTexts(sheet, title).includes('A'))).toMatchObject([
      { title: 'Back' },
    ]);
  });

  test('locates a countertop cut-out in the top view', () => {
    const sheet = drawFirstSection(buildSingleSectionSpec({ items: [buildItem('sink', 47)] }));

    expect(listLabelTexts(sheet, 'Top')).toEqual(expect.arrayContaining(['47 5/16″', '14⅜″', '34 5/16″', '96″ (8′)']));
  });

  test('dimensions the width and the drop of a plunge area', () => {
    const sheet = drawFirstSection(buildSingleSectionSpec({ plunge: buildPlunge(20, { widthIn: 33, dropIn: 9 }) }));

    expect(listLabelTexts(sheet, 'Top')).toEqual(expect.arrayContaining(['20″', '33″ plunge', '43″']));
    expect(listLabelTexts(sheet, 'Front')).toContain('9″');
  });

  test('draws a plunge area in the top view', () => {
    const [topView] = drawFirstSection(buildSingleSectionSpec({ plunge: buildPlunge(20) })).views;

    expect(topView.drawing.primitives).toContainEqual(expect.objectContaining({ style: 'recess' }));
  });

  test('dimensions a raised bar and its overhang', () => {
    const sheet = drawFirstSection(buildSingleSectionSpec({ stepUp: { heightIn: 5, depthIn: 8 }, overhangIn: 13 }));

    expect(listLabelTexts(sheet, 'Top')).toEqual(expect.arrayContaining(['Raised bar', '8″', 'Overhang', '13″']));
    expect(listLabelTexts(sheet, 'Front')).toContain('5″');
  });

  test('dimensions a backsplash', () => {
    expect(listLabelTexts(drawFirstSection(buildSingleSectionSpec({ backsplashIn: 7 })), 'Front')).toContain('7″');
  });

  test('specifies the adjoining corner unit with its width along the section', () => {
    const sheet = drawFirstSection(buildSpec('L', { depthIn: 28, heightIn: 38 }, { depthIn: 33, heightIn: 35 }));

    expect(sheet.specifications).toContainEqual({ label: 'Corner unit, right end', value: '33″ × 28″ × 35″' });
  });
});

describe('buildOverallDrawing', () => {
  test('shows both corner units of a U', () => {
    const labelTexts = listLabelTexts(buildOverallDrawing(createDesignSpec('U'), OPTIONS), 'Overall plan');

    expect(labelTexts.filter(text => text === 'Corner')).toHaveLength(2);
  });

  test('includes the corner unit and the overhang in the overall size', () => {
    const sheet = buildOverallDrawing(buildSpec('L', { overhangIn: 12 }, {}), OPTIONS);

    expect(listLabelTexts(sheet, 'Overall plan')).toEqual(expect.arrayContaining(['138″ (11′6″)', '126″ (10′6″)']));
  });
});
