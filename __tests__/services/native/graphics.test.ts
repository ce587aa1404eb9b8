import '../../support/nativeMocks';
import { GLView } from 'expo-gl';
import { createNativeGraphics } from '../../../src/services/native/graphics';

const FRAMEBUFFER = { id: 7 };
const SNAPSHOT = { uri: 'file:///cache/1.jpeg', localUri: 'file:///cache/1.jpeg', width: 800, height: 500 };

async function takeSnapshot() {
  const gl = { flushEXP: jest.fn() };
  jest.mocked(GLView.takeSnapshotAsync).mockResolvedValue(SNAPSHOT);
  const options = { widthPx: 800, heightPx: 500, format: 'jpeg', quality: 0.8 } as const;
  const uri = await createNativeGraphics().takeSnapshot(gl as unknown as WebGL2RenderingContext, FRAMEBUFFER, options);
  return { gl, uri };
}

test('a snapshot encodes the given framebuffer to a file', async () => {
  const { gl, uri } = await takeSnapshot();

  expect(uri).toBe(SNAPSHOT.localUri);
  expect(GLView.takeSnapshotAsync).toHaveBeenCalledWith(gl, {
    framebuffer: FRAMEBUFFER,
    rect: { x: 0, y: 0, width: 800, height: 500 },
    format: 'jpeg',
    compress: 0.8,
  });
});

test('a snapshot runs the queued GL calls first', async () => {
  const { gl } = await takeSnapshot();

  const [snapshotCallOrder] = jest.mocked(GLView.takeSnapshotAsync).mock.invocationCallOrder;
  expect(gl.flushEXP.mock.invocationCallOrder[0]).toBeLessThan(snapshotCallOrder);
});
