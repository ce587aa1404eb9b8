import { previewCommand, type DesignCommand, type DesignSpec } from '@patiowright/core';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { expect, test } from './fixtures';
import type { ViewProps } from './page/main';

const EDIT_COUNT = 500;
const IDLE_FRAME_COUNT = 30;

function editKitchen(command: DesignCommand): DesignSpec {
  return previewCommand(FURNISHED_L_SPEC, command, STARTER_CATALOG).spec;
}

function buildSinkDragProps(offsetIn: number): ViewProps {
  const spec = editKitchen({ type: 'moveItem', itemId: 'sink', sectionId: 'section-1', offsetIn });
  return { spec: FURNISHED_L_SPEC, dragPreview: { target: { kind: 'item', itemId: 'sink' }, spec, isBlocked: false } };
}

function buildEdit(editIndex: number): DesignSpec {
  const commands: DesignCommand[] = [
    { type: 'resizeSection', sectionId: 'section-1', widthIn: 97 + (editIndex % 140) },
    { type: 'moveItem', itemId: 'sink', sectionId: 'section-1', offsetIn: 30 + (editIndex % 31) },
    { type: 'removeItem', itemId: 'grill' },
    { type: 'setFinishes', colorId: 'clay', trimId: 'TRM-BLACK' },
  ];
  return editKitchen(commands[editIndex % commands.length]);
}

test.beforeEach(({ view }) => view.showKitchen({ spec: FURNISHED_L_SPEC }));

test('a frame of the L takes at most 40 draw calls and 40,000 triangles', async ({ view }) => {
  const usage = await view.measureGlUsage(() => view.harness.evaluate(harness => harness.viewRef.current?.resetView()));

  expect(usage.getCallCount('drawElements')).toBeGreaterThan(0);
  expect(usage.getCallCount('drawElements')).toBeLessThanOrEqual(40);
  expect(usage.triangleCount).toBeLessThanOrEqual(40_000);
});

test('no frame is drawn while idle', async ({ view }) => {
  const usage = await view.measureGlUsage(() => view.waitForFrames(IDLE_FRAME_COUNT));

  expect(usage.getCallCount('clear')).toBe(0);
});

test('a drag step is drawn without uploading geometry', async ({ view }) => {
  await view.showKitchen(buildSinkDragProps(40));

  const usage = await view.measureGlUsage(() => view.setProps(buildSinkDragProps(41)));

  expect(usage.getCallCount('drawElements')).toBeGreaterThan(0);
  expect(usage.getCallCount('bufferData')).toBe(0);
});

test('a new countertop and siding compile no shader', async ({ view }) => {
  const spec = editKitchen({ type: 'setFinishes', countertopId: 'TOP-BLUESTONE', sidingId: 'SID-BRICK' });

  const usage = await view.measureGlUsage(async () => {
    await view.showKitchen({ spec });
    await view.captureImage('captureThumbnail');
  });

  expect(usage.getCallCount('createTexture')).toBeGreaterThan(0);
  expect(usage.getCallCount('linkProgram')).toBe(0);
});

test.describe('without reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('reframing for a sheet is animated and then stops drawing', async ({ view }) => {
    const animationUsage = await view.measureGlUsage(async () => {
      await view.setProps({ spec: FURNISHED_L_SPEC, insets: { bottom: 200 } });
      await view.waitForFrames(IDLE_FRAME_COUNT);
    });
    const idleUsage = await view.measureGlUsage(() => view.waitForFrames(IDLE_FRAME_COUNT));

    expect(animationUsage.getCallCount('clear')).toBeGreaterThan(10);
    expect(idleUsage.getCallCount('clear')).toBe(0);
  });
});

test.describe('on a small canvas, which a CPU draws quickly', () => {
  test.use({ viewport: { width: 32, height: 32 } });

  test(`the buffer and texture counts are unchanged after ${EDIT_COUNT} edits`, async ({ view }) => {
    const edits = Array.from({ length: EDIT_COUNT }, (_, editIndex) => buildEdit(editIndex));

    const usage = await view.measureGlUsage(() =>
      view.harness.evaluate(
        async (harness, specs) => {
          for (const spec of specs) {
            harness.renderView({ spec });
            await harness.waitForAnimationFrames(2);
          }
        },
        [...edits, FURNISHED_L_SPEC],
      ),
    );

    expect(usage.getCallCount('createBuffer')).toBeGreaterThan(EDIT_COUNT);
    expect(usage.getCallCount('deleteBuffer')).toBe(usage.getCallCount('createBuffer'));
    expect(usage.getCallCount('createTexture')).toBe(0);
  });
});
