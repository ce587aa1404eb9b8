import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { lazy } from 'react';
import type { Texture } from 'three';
import type { Graphics, SnapshotOptions, TextureSource } from '../graphics';

const Canvas = lazy(async () => ({ default: (await import('@react-three/fiber/native')).Canvas }));

async function loadTexture(source: TextureSource): Promise<Texture> {
  const { TextureLoader } = await import('three');
  // Loading Canvas has patched TextureLoader to accept an asset id, which its types do not show.
  return new TextureLoader().loadAsync(source as string);
}

async function takeSnapshot(
  gl: WebGL2RenderingContext,
  framebuffer: object,
  options: SnapshotOptions,
): Promise<string> {
  const context = gl as ExpoWebGLRenderingContext;
  // expo-gl queues GL calls until a frame is presented, and this frame is never presented.
  context.flushEXP();
  const { localUri } = await GLView.takeSnapshotAsync(context, {
    framebuffer,
    rect: { x: 0, y: 0, width: options.widthPx, height: options.heightPx },
    format: options.format,
    compress: options.quality,
  });
  return localUri;
}

export function createNativeGraphics(): Graphics {
  return { Canvas, loadTexture, takeSnapshot };
}
