import type { Box, Catalog, Finishes } from '@patiowright/core';
import { Box3, Color, PerspectiveCamera, Scene } from 'three';
import type { LoadTexture } from '../../services/graphics';
import type { CameraPose, Size, Viewport } from '../camera/types';
import type { KitchenNode } from '../kitchen/types';
import { applyPose, fitDepthRange } from './applyPose';
import { loadBaseTextures, type BaseTextures } from './baseTextures';
import { applyEnvironment } from './environment';
import { Ground, type GroundStyle } from './Ground';
import { HighlightBox, type Highlight } from './HighlightBox';
import { MaterialSet } from './MaterialSet';
import { NodeGroup } from './NodeGroup';
import { createSun, fitSun } from './sun';
import { TextureCache } from './TextureCache';
import { ViewportFade } from './ViewportFade';

/** Without a `color` the background is transparent. */
export type Backdrop = { ground: GroundStyle; color?: string };

export type SceneView = { size: Size; viewport: Viewport; pose: CameraPose; backdrop: Backdrop; highlight?: Highlight };

/** Call `setFinishes`, `setNodes` and `setView`, then render `root` with `camera`. */
export class KitchenScene {
  readonly root = new Scene();
  readonly camera = new PerspectiveCamera();
  private readonly bounds = new Box3();
  private readonly sun = createSun();
  private readonly viewportFade = new ViewportFade();
  private readonly highlightBox = new HighlightBox();
  private readonly materials: MaterialSet;
  private readonly nodeGroup: NodeGroup;
  private readonly ground: Ground;
  private nodes: KitchenNode[] = [];

  constructor(textures: TextureCache, baseTextures: BaseTextures) {
    this.materials = new MaterialSet(textures, baseTextures, this.viewportFade);
    this.nodeGroup = new NodeGroup(this.materials);
    this.ground = new Ground(baseTextures.pavers, this.viewportFade);
    this.root.add(this.ground.mesh, this.nodeGroup.root, this.highlightBox.mesh, this.sun, this.sun.target);
    // An automatic update of an object recomputes the world matrices of all its descendants on every frame.
    this.root.matrixAutoUpdate = false;
    applyEnvironment(this.root);
  }

  setFinishes(finishes: Finishes, catalog: Catalog): Promise<void> {
    return this.materials.setFinishes(finishes, catalog);
  }

  setNodes(nodes: KitchenNode[]): void {
    if (nodes === this.nodes) {
      return;
    }
    this.nodes = nodes;
    this.nodeGroup.setNodes(nodes);
    this.bounds.makeEmpty();
    this.nodeGroup.listSolidBoxes().forEach(box => this.bounds.union(box));
    this.ground.fitBounds(this.bounds);
    fitSun(this.sun, this.bounds);
  }

  setView({ size, viewport, pose, backdrop, highlight }: SceneView): void {
    applyPose(this.camera, pose, size);
    fitDepthRange(this.camera, this.bounds);
    this.highlightBox.setHighlight(highlight);
    this.root.background = backdrop.color ? new Color(backdrop.color) : null;
    this.ground.setStyle(backdrop.ground);
    if (backdrop.ground === 'shadow') {
      this.viewportFade.disable();
    } else {
      this.viewportFade.fitViewport(size, viewport);
    }
  }

  /** The box around each node's mesh, in plan coordinates. */
  listSolidBoxes(): Box[] {
    return this.nodeGroup
      .listSolidBoxes()
      .map(({ min, max }) => ({ minX: min.x, maxX: max.x, minY: min.y, maxY: max.y, minZ: min.z, maxZ: max.z }));
  }
}

export async function createKitchenScene(loadTexture: LoadTexture): Promise<KitchenScene> {
  const textures = new TextureCache(loadTexture);
  return new KitchenScene(textures, await loadBaseTextures(textures));
}
