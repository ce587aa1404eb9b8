import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { applyCommand, DEFAULT_STEP_UP, type DesignCommand, type Section } from '../../src';
import {
  applyOrThrow,
  buildItem,
  buildPlunge,
  buildPlungeCommand,
  buildResizeCommand,
  buildSingleSectionSpec,
  getCommandError,
  getOffsetIn,
} from '../support/designBuilders';

const sectionId = 'section-1';

describe('limits', () => {
  test.each<[DesignCommand, Partial<Section>, string]>([
    [buildResizeCommand({ widthIn: 241 }), { widthIn: 240 }, 'Sections can be up to 20 ft wide.'],
    [buildResizeCommand({ widthIn: 23 }), { widthIn: 24 }, 'Sections must be at least 2 ft wide.'],
    [buildResizeCommand({ heightIn: 45 }), { heightIn: 44 }, 'Sections can be up to 44″ high.'],
    [buildResizeCommand({ depthIn: 23 }), { depthIn: 24 }, 'Sections must be at least 24″ deep.'],
    [{ type: 'setOverhang', sectionId, overhangIn: 17 }, { overhangIn: 16 }, 'An overhang can be up to 16″ deep.'],
    [{ type: 'setBacksplash', sectionId, backsplashIn: 9 }, { backsplashIn: 8 }, 'A backsplash can be up to 8″ high.'],
    [
      { type: 'setStepUp', sectionId, stepUp: { heightIn: 2, depthIn: 19 } },
      { stepUp: { heightIn: 3, depthIn: 18 } },
      'A raised bar must be at least 3″ above the counter.',
    ],
    [
      buildPlungeCommand({ startIn: 2, widthIn: 11, dropIn: 13 }),
      { plunge: { startIn: 2, widthIn: 12, dropIn: 12 } },
      'A plunge area must be at least 12″ wide.',
    ],
  ])('clamps %j and states the limit', (command, expectedSection, clampMessage) => {
    const result = applyCommand(buildSingleSectionSpec(), command, STARTER_CATALOG);

    expect(result).toMatchObject({ ok: true, spec: { sections: [expectedSection] }, clampMessage });
  });

  test('rounds a length to the inch without a message', () => {
    const result = applyCommand(buildSingleSectionSpec(), buildResizeCommand({ widthIn: 100.4 }), STARTER_CATALOG);

    expect(result).toEqual({ ok: true, spec: buildSingleSectionSpec({ widthIn: 100 }) });
  });
});

describe('resizeSection', () => {
  test.each([
    [{ widthIn: 75 }, 'outOfBounds', 'The refrigerator would no longer fit.'],
    [{ heightIn: 36 }, 'insufficientHeight', 'This refrigerator needs a 37″ counter.'],
    [{ depthIn: 25 }, 'insufficientDepth', 'This refrigerator needs a section 26″ deep.'],
  ])('rejects %j with an error that names the item', (size, code, message) => {
    const spec = buildSingleSectionSpec({ heightIn: 37, items: [buildItem('tallFridge', 48)] });

    expect(getCommandError(spec, buildResizeCommand(size))).toMatchObject({
      code,
      message,
      sectionId,
      itemId: 'tallFridge',
    });
  });

  test('accepts a width that leaves exactly 2 in after the last item', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('sink', 60)] });

    expect(applyOrThrow(spec, buildResizeCommand({ widthIn: 77 })).sections[0].widthIn).toBe(77);
  });

  test('rejects a height that lowers a fixture into a door', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('outlet', 10), buildItem('door', 5)] });

    expect(getCommandError(spec, buildResizeCommand({ heightIn: 35 })).message).toBe(
      'The outlet would run into the door.',
    );
  });
});

describe('raised bar and backsplash', () => {
  test('setting a backsplash removes the raised bar', () => {
    const spec = buildSingleSectionSpec({ stepUp: DEFAULT_STEP_UP });

    const editedSpec = applyOrThrow(spec, { type: 'setBacksplash', sectionId, backsplashIn: 4 });

    expect(editedSpec).toStrictEqual(buildSingleSectionSpec({ backsplashIn: 4 }));
  });

  test('setting a raised bar removes the backsplash', () => {
    const spec = buildSingleSectionSpec({ backsplashIn: 4 });

    const editedSpec = applyOrThrow(spec, { type: 'setStepUp', sectionId, stepUp: DEFAULT_STEP_UP });

    expect(editedSpec).toStrictEqual(buildSingleSectionSpec({ stepUp: DEFAULT_STEP_UP }));
  });

  test('a backsplash of zero keeps the raised bar', () => {
    const spec = buildSingleSectionSpec({ stepUp: DEFAULT_STEP_UP });

    expect(applyOrThrow(spec, { type: 'setBacksplash', sectionId, backsplashIn: 0 })).toBe(spec);
  });

  test('rejects a backsplash that a slide-in item would face', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('burner', 10, { sideHint: 'back' })] });

    const error = getCommandError(spec, { type: 'setBacksplash', sectionId, backsplashIn: 4 });

    expect(error).toMatchObject({ code: 'sideBlocked', message: 'The side burner can’t face the backsplash.' });
  });
});

describe('setPlunge', () => {
  const spec = buildSingleSectionSpec({
    plunge: buildPlunge(20),
    items: [buildItem('grill', 20), buildItem('sink', 70)],
  });

  test('carries the grill when the width is unchanged', () => {
    expect(getOffsetIn(applyOrThrow(spec, buildPlungeCommand(buildPlunge(30))), 'grill')).toBe(30);
  });

  test('leaves the grill at its offset when the width changes', () => {
    expect(getOffsetIn(applyOrThrow(spec, buildPlungeCommand(buildPlunge(15, { widthIn: 40 }))), 'grill')).toBe(20);
  });

  test('cannot remove a plunge area that holds a grill', () => {
    expect(getCommandError(spec, buildPlungeCommand(null))).toMatchObject({ code: 'plungeRequired', itemId: 'grill' });
  });

  test('keeps the plunge area 2 in from the end', () => {
    const error = getCommandError(spec, buildPlungeCommand(buildPlunge(1, { widthIn: 60 })));

    expect(error.message).toBe('The plunge area must stay 2″ from both ends of the section.');
  });

  test('names the item that is in the way', () => {
    expect(getCommandError(spec, buildPlungeCommand(buildPlunge(40))).message).toBe('That spot is taken by the sink.');
  });
});
