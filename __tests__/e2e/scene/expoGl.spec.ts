import { DESIGN_TEMPLATES } from '@patiowright/core';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { expect, test } from './fixtures';

test('the scene makes only GL calls that expo-gl implements', async ({ view }) => {
  const usage = await view.measureGlUsage(async () => {
    for (const { spec } of DESIGN_TEMPLATES) {
      await view.showKitchen({ spec });
      await view.captureImage('captureThumbnail');
    }
    await view.showKitchen({ spec: FURNISHED_L_SPEC, selection: { kind: 'item', itemId: 'sink' }, hasPatio: false });
    await view.captureImage('captureOverlay');
  });

  expect(usage.getCallCount('drawElements')).toBeGreaterThan(0);
  expect(await view.listViolations()).toEqual([]);
});

test('the recorder reports a multisampled target and a float texture', async ({ view }) => {
  await view.harness.evaluate(harness => harness.callUnsupportedFeatures());

  expect(await view.listViolations()).toEqual(
    expect.arrayContaining(['renderbufferStorageMultisample: unsupported method', expect.stringMatching(/RGBA16F$/)]),
  );
});
