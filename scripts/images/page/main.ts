import { DEFAULT_FINISHES } from '@patiowright/core';
import { loadBrowserTexture } from '../../../dev/preview/phone/browserGraphics';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { frameBoxes, getViewport } from '../../../src/scene/camera/framing';
import { describeKitchen } from '../../../src/scene/kitchen/describeKitchen';
import type { KitchenNode } from '../../../src/scene/kitchen/types';
import { buildProductMesh } from '../../../src/scene/models/productMesh';
import { KitchenRenderer } from '../../../src/scene/three/KitchenRenderer';
import { createKitchenScene } from '../../../src/scene/three/KitchenScene';
import type { RenderRequest } from '../types';

const canvas = document.createElement('canvas');
const renderer = new KitchenRenderer({ canvas, antialias: true, alpha: true });
const scenePromise = createKitchenScene(loadBrowserTexture);

function describeSubject(subject: RenderRequest['subject']): KitchenNode[] {
  if (subject.kind === 'kitchen') {
    return describeKitchen(subject.spec, STARTER_CATALOG);
  }
  const { product } = subject;
  return [
    {
      id: product.sku,
      geometryKey: product.sku,
      buildGeometry: () => buildProductMesh(product),
      position: { x: 0, y: 0, z: 0 },
      rotationYRad: 0,
    },
  ];
}

async function renderImage({
  subject,
  size,
  angles,
  fillFraction,
  focusBox,
  backdrop,
}: RenderRequest): Promise<string> {
  const scene = await scenePromise;
  await scene.setFinishes(subject.kind === 'kitchen' ? subject.spec.finishes : DEFAULT_FINISHES, STARTER_CATALOG);
  scene.setNodes(describeSubject(subject));

  const viewport = getViewport(size);
  const pose = frameBoxes(focusBox ? [focusBox] : scene.listSolidBoxes(), { viewport, angles, fillFraction });
  scene.setView({ size, viewport, pose, backdrop });
  renderer.setSize(size.width, size.height, false);
  renderer.render(scene.root, scene.camera);
  return canvas.toDataURL().split(',')[1];
}

window.renderImage = renderImage;
