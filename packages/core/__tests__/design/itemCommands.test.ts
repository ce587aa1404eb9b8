import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { applyCommand, findItem, SECTION_SIDES, type SectionSide } from '../../src';
import {
  applyOrThrow,
  buildAddCommand,
  buildItem,
  buildMoveCommand,
  buildPlunge,
  buildSingleSectionSpec,
  buildSpec,
  getCommandError,
  getOffsetIn,
  type TestProduct,
} from '../support/designBuilders';

describe('addItem', () => {
  test('without an offset, leaves 2 in of frame between cut-outs', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('fridge', 2)] });

    expect(getOffsetIn(applyOrThrow(spec, buildAddCommand('sink')), 'sink')).toBe(28);
  });

  test('without an offset, takes the lowest free one when no offset leaves the frame', () => {
    const spec = buildSingleSectionSpec({ widthIn: 44, items: [buildItem('fridge', 2)] });

    expect(getOffsetIn(applyOrThrow(spec, buildAddCommand('sink')), 'sink')).toBe(26);
  });

  test.each([
    [0, 20],
    [23, 23],
    [90, 27],
  ])('snaps a grill requested at %i in to %i in, inside the plunge area', (offsetIn, expectedOffsetIn) => {
    const spec = buildSingleSectionSpec({ plunge: buildPlunge(20, { widthIn: 40 }) });

    expect(getOffsetIn(applyOrThrow(spec, buildAddCommand('grill', { offsetIn })), 'grill')).toBe(expectedOffsetIn);
  });

  test.each([1, 80])('rejects the offset %i in, which is within 2 in of an end', offsetIn => {
    expect(getCommandError(buildSingleSectionSpec(), buildAddCommand('sink', { offsetIn })).code).toBe('outOfBounds');
  });

  test('rejects a 61st item on one section', () => {
    const outlets = SECTION_SIDES.flatMap(sideHint =>
      Array.from({ length: 30 }, (_, index) =>
        buildItem('outlet', 2 + index * 4, { id: `${sideHint}-${index}`, sideHint }),
      ),
    );
    const spec = buildSingleSectionSpec({ widthIn: 240, items: outlets });

    expect(getCommandError(spec, buildAddCommand('sink')).message).toBe('A section can hold up to 60 items.');
  });
});

describe('sharing width', () => {
  test.each<[TestProduct, SectionSide, TestProduct]>([
    ['door', 'front', 'sink'],
    ['outlet', 'front', 'door'],
    ['vent', 'back', 'fridge'],
    ['fridge', 'front', 'oven'],
  ])('a %s on the %s can share width with a %s', (product, sideHint, existingProduct) => {
    const spec = buildSingleSectionSpec({ depthIn: 34, items: [buildItem(existingProduct, 20)] });

    expect(applyCommand(spec, buildAddCommand(product, { offsetIn: 20, sideHint }), STARTER_CATALOG).ok).toBe(true);
  });

  test('drawers cannot stand under a sink whose bowl they would enter', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('sink', 20)] });

    expect(getCommandError(spec, buildAddCommand('drawers', { offsetIn: 20 })).message).toBe(
      'That spot is taken by the sink.',
    );
  });

  test('two top-mounted items cannot share width, even back to back', () => {
    const spec = buildSingleSectionSpec({ depthIn: 42, items: [buildItem('burner', 20, { id: 'front-burner' })] });

    expect(getCommandError(spec, buildAddCommand('burner', { offsetIn: 20, sideHint: 'back' })).code).toBe('overlap');
  });

  test.each<TestProduct>(['burner', 'oven', 'fridge', 'drawers'])('a %s cannot enter the plunge area', product => {
    const spec = buildSingleSectionSpec({ depthIn: 34, plunge: buildPlunge(20) });

    expect(getCommandError(spec, buildAddCommand(product, { offsetIn: 21 })).message).toBe(
      'That spot is taken by the plunge area.',
    );
  });
});

describe('moveItem', () => {
  const spec = buildSpec(
    'L',
    { plunge: buildPlunge(20, { widthIn: 40 }), items: [buildItem('grill', 22), buildItem('outlet', 80)] },
    { plunge: buildPlunge(50) },
  );

  test.each([
    [27, 20],
    [30, 23],
    [15, 15],
  ])('a grill moved to %i in leaves the plunge area at %i in', (offsetIn, expectedStartIn) => {
    const editedSpec = applyOrThrow(spec, buildMoveCommand('grill', { offsetIn }));

    expect(editedSpec.sections[0].plunge?.startIn).toBe(expectedStartIn);
  });

  test('a grill from another section snaps into the plunge area', () => {
    const editedSpec = applyOrThrow(spec, buildMoveCommand('grill', { sectionId: 'section-2', offsetIn: 5 }));

    expect(editedSpec.sections.map(section => section.items)).toEqual([
      [buildItem('outlet', 80)],
      [buildItem('grill', 50)],
    ]);
  });

  test('an item moved to the back keeps its offset', () => {
    const editedSpec = applyOrThrow(spec, buildMoveCommand('outlet', { sideHint: 'back' }));

    expect(findItem(editedSpec, 'outlet')?.item).toEqual(buildItem('outlet', 80, { sideHint: 'back' }));
  });

  test('a grill cannot push the plunge area into another item', () => {
    const crowdedSpec = applyOrThrow(spec, buildAddCommand('sink', { offsetIn: 4 }));

    expect(getCommandError(crowdedSpec, buildMoveCommand('grill', { offsetIn: 18 })).code).toBe('overlap');
  });
});

describe('editing a placed item', () => {
  const spec = buildSingleSectionSpec({ items: [buildItem('sink', 20), buildItem('door', 20)] });

  test('replaceItem keeps the id and the offset', () => {
    const editedSpec = applyOrThrow(spec, { type: 'replaceItem', itemId: 'sink', productSku: 'SNK-COYOTE-16' });

    expect(editedSpec.sections[0].items[0]).toEqual(buildItem('sink', 20, { productSku: 'SNK-COYOTE-16' }));
  });

  test.each([
    ['SNK-COYOTE-16', undefined],
    ['SNK-SUMMERSET-15', true],
  ])('replacing an owned SNK-SUMMERSET-15 with %s leaves isCustomerSupplied %s', (productSku, expectedFlag) => {
    const ownedSinkSpec = buildSingleSectionSpec({ items: [buildItem('sink', 20, { isCustomerSupplied: true })] });

    const editedSpec = applyOrThrow(ownedSinkSpec, { type: 'replaceItem', itemId: 'sink', productSku });

    expect(findItem(editedSpec, 'sink')?.item.isCustomerSupplied).toBe(expectedFlag);
  });

  test('replaceItem rejects a product of another category', () => {
    expect(getCommandError(spec, { type: 'replaceItem', itemId: 'sink', productSku: 'FRG-COYOTE-24' }).code).toBe(
      'categoryMismatch',
    );
  });

  test('removeItem removes only the named item', () => {
    expect(applyOrThrow(spec, { type: 'removeItem', itemId: 'sink' }).sections[0].items).toEqual([
      buildItem('door', 20),
    ]);
  });

  test('setCustomerSupplied marks the item', () => {
    const editedSpec = applyOrThrow(spec, { type: 'setCustomerSupplied', itemId: 'sink', isCustomerSupplied: true });

    expect(findItem(editedSpec, 'sink')?.item.isCustomerSupplied).toBe(true);
  });
});
