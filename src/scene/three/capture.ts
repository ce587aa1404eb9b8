import type { Catalog, DesignSpec } from '@patiowright/core';
import { Vector2, Vector4 } from 'three';
import { LIGHT_COLORS } from '../../constants/colors';
import type { LocalFile } from '../../services/files';
import type { Graphics, SnapshotOptions } from '../../services/graphics';
import { frameBoxes, getViewport } from '../camera/framing';
import type { CameraPose, Size } from '../camera/types';
import { getDefaultAngles } from '../camera/viewAngles';
import { describeKitchen } from '../kitchen/describeKitchen';
import type { KitchenRenderer } from './KitchenRenderer';
import type { KitchenScene } from './KitchenScene';

type CaptureContext = {
  renderer: KitchenRenderer;
  scene: KitchenScene;
  graphics: Graphics;
  spec: DesignSpec;
  catalog: Catalog;
  /** Schedules a visible frame, which restores the scene and the drawing buffer. */
  invalidate: () => void;
};

const THUMBNAIL = { maxWidthPx: 1080, aspectRatio: 1.6, fillFraction: 0.82, quality: 0.85 };

export async function captureThumbnail(context: CaptureContext): Promise<LocalFile> {
  const { renderer, scene, spec } = context;
  await showDesign(context);

  // The thumbnail is drawn in a corner of the canvas, because expo-gl cannot antialias a render target.
  const canvasSizePx = renderer.getDrawingBufferSize(new Vector2());
  const widthPx = Math.floor(
    Math.min(THUMBNAIL.maxWidthPx, canvasSizePx.width, canvasSizePx.height * THUMBNAIL.aspectRatio),
  );
  const heightPx = Math.floor(widthPx / THUMBNAIL.aspectRatio);
  const size = { width: widthPx, height: heightPx };
  const viewport = getViewport(size);
  const framing = { viewport, angles: getDefaultAngles(spec), fillFraction: THUMBNAIL.fillFraction };
  const pose = frameBoxes(scene.listSolidBoxes(), framing);
  scene.setView({ size, viewport, pose, backdrop: { ground: 'lightPatio', color: LIGHT_COLORS.scene } });

  const uri = await captureFrame(context, { widthPx, heightPx, format: 'jpeg', quality: THUMBNAIL.quality });
  return { uri, name: 'thumbnail.jpg', mimeType: 'image/jpeg' };
}

export async function captureOverlay(context: CaptureContext, pose: CameraPose, size: Size): Promise<LocalFile> {
  await showDesign(context);
  context.scene.setView({ size, viewport: getViewport(size), pose, backdrop: { ground: 'shadow' } });

  const { width: widthPx, height: heightPx } = context.renderer.getDrawingBufferSize(new Vector2());
  const uri = await captureFrame(context, { widthPx, heightPx, format: 'png', quality: 1 });
  return { uri, name: 'kitchen.png', mimeType: 'image/png' };
}

async function showDesign({ scene, spec, catalog }: CaptureContext): Promise<void> {
  await scene.setFinishes(spec.finishes, catalog);
  scene.setNodes(describeKitchen(spec, catalog));
}

/** Draws the scene and copies it out of the drawing buffer, which the next visible frame may overwrite at any time. */
async function captureFrame(context: CaptureContext, options: SnapshotOptions): Promise<string> {
  const { renderer, scene, graphics, invalidate } = context;
  const { widthPx, heightPx } = options;
  const canvasViewport = renderer.getViewport(new Vector4());
  renderer.setViewport(new Vector4(0, 0, widthPx, heightPx).divideScalar(renderer.getPixelRatio()));
  renderer.renderWithoutPresenting(scene.root, scene.camera);
  renderer.setViewport(canvasViewport);
  invalidate();

  // three requires WebGL 2, but its types still allow WebGL 1.
  const gl = renderer.getContext() as WebGL2RenderingContext;
  const renderbuffer = gl.createRenderbuffer();
  const framebuffer = gl.createFramebuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, widthPx, heightPx);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(gl.DRAW_FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.RENDERBUFFER, renderbuffer);
  gl.blitFramebuffer(0, 0, widthPx, heightPx, 0, 0, widthPx, heightPx, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
  try {
    return await graphics.takeSnapshot(gl, framebuffer, options);
  } finally {
    gl.deleteFramebuffer(framebuffer);
    gl.deleteRenderbuffer(renderbuffer);
  }
}
