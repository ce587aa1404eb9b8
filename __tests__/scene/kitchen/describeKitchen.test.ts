import { DESIGN_TEMPLATES, previewCommand, type DesignCommand, type DesignSpec } from '@patiowright/core';
import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { describeKitchen } from '../../../src/scene/kitchen/describeKitchen';
import type { KitchenNode } from '../../../src/scene/kitchen/types';
import { buildSceneSpec } from '../../support/scene';

const L_NODES = describeKitchen(FURNISHED_L_SPEC, STARTER_CATALOG);

function describeEdit(command: DesignCommand, draggedItemId?: string): KitchenNode[] {
  return describeKitchen(
    previewCommand(FURNISHED_L_SPEC, command, STARTER_CATALOG).spec,
    STARTER_CATALOG,
    draggedItemId,
  );
}

function buildSinkMoveCommand(offsetIn: number): DesignCommand {
  return { type: 'moveItem', itemId: 'sink', sectionId: 'section-1', offsetIn };
}

function listRebuiltIds(before: KitchenNode[], after: KitchenNode[]): string[] {
  const builtKeys = before.map(node => node.geometryKey);
  return after.filter(node => !builtKeys.includes(node.geometryKey)).map(node => node.id);
}

function listIds(spec: DesignSpec): string[] {
  return describeKitchen(spec, STARTER_CATALOG).map(node => node.id);
}

test('an empty L has two sections and a corner unit, each with a countertop', () => {
  expect(listIds(buildSceneSpec('L', [{}, {}]))).toEqual([
    'section/section-1',
    'countertop/section/section-1',
    'section/section-2',
    'countertop/section/section-2',
    'corner/section-2',
    'countertop/corner/section-2',
  ]);
});

test('a seating overhang has stools', () => {
  expect(listIds(buildSceneSpec('island', [{ overhangIn: 12 }]))).toContain('stools/section-1');
});

test('an item on the left arm of an L is placed in plan coordinates, facing the cook', () => {
  expect(L_NODES.find(node => node.id === 'item/fridge')).toMatchObject({
    position: { x: 0, y: 0, z: 80 },
    rotationYRad: Math.PI / 2,
  });
});

test('an item on the back is turned around, in the back face', () => {
  expect(L_NODES.find(node => node.id === 'item/left-vent')).toMatchObject({
    position: { z: -30 },
    rotationYRad: Math.PI,
  });
});

test('a drag step needs no new geometry', () => {
  expect(
    listRebuiltIds(describeEdit(buildSinkMoveCommand(40), 'sink'), describeEdit(buildSinkMoveCommand(41), 'sink')),
  ).toEqual([]);
});

test('a dropped sink needs new geometry only for the countertop of its section', () => {
  expect(listRebuiltIds(L_NODES, describeEdit(buildSinkMoveCommand(40)))).toEqual(['countertop/section/section-1']);
});

test('a resize needs new geometry only for that section', () => {
  const resizedNodes = describeEdit({ type: 'resizeSection', sectionId: 'section-2', widthIn: 100 });

  expect(listRebuiltIds(L_NODES, resizedNodes)).toEqual(['section/section-2', 'countertop/section/section-2']);
});

test.each([
  ...DESIGN_TEMPLATES,
  { name: 'the large U', spec: LARGE_U_SPEC },
  { name: 'a design with every field', spec: ALL_FIELDS_SPEC },
])('every mesh of $name has finite vertices that 16-bit indices can address', ({ spec }) => {
  const parts = describeKitchen(spec, STARTER_CATALOG).flatMap(node => node.buildGeometry());

  expect(parts.every(({ positions }) => positions.every(Number.isFinite))).toBe(true);
  expect(Math.max(...parts.map(({ positions }) => positions.length / 3))).toBeLessThan(2 ** 16);
});
