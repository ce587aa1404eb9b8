import type { Box } from '@patiowright/core';
import { BoxGeometry, Color, Mesh, ShaderMaterial, Uniform } from 'three';
import { getBoxCenter } from '../kitchen/boxes';

/** `box` is in plan coordinates. */
export type Highlight = { box: Box; color: string; fillOpacity: number; lineWidthPx: number };

const VERTEX_SHADER = `
  varying vec2 vUv;
  void main() {
    vUv = uv;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

// The faces draw the outline, because GL lines are only one pixel wide on most drivers.
const FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform float fillOpacity;
  uniform float lineWidthPx;
  varying vec2 vUv;
  void main() {
    vec2 edgeDistancePx = min(vUv, 1.0 - vUv) / fwidth(vUv);
    float interior = smoothstep(lineWidthPx - 0.5, lineWidthPx + 0.5, min(edgeDistancePx.x, edgeDistancePx.y));
    gl_FragColor = vec4(color, mix(1.0, fillOpacity, interior));
    #include <colorspace_fragment>
  }
`;

/** A tinted, outlined box around the selection. */
export class HighlightBox {
  private readonly uniforms = {
    color: new Uniform(new Color()),
    fillOpacity: new Uniform(0),
    lineWidthPx: new Uniform(0),
  };
  readonly mesh = new Mesh(
    new BoxGeometry(),
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      transparent: true,
      depthWrite: false,
    }),
  );

  constructor() {
    // Drawn after the contact shadows, which would darken it.
    this.mesh.renderOrder = 1;
  }

  setHighlight(highlight: Highlight | undefined): void {
    this.mesh.visible = highlight !== undefined;
    if (!highlight) {
      return;
    }
    const { box } = highlight;
    this.mesh.position.copy(getBoxCenter(box));
    this.mesh.scale.set(box.maxX - box.minX, box.maxY - box.minY, box.maxZ - box.minZ);
    this.uniforms.color.value.set(highlight.color);
    this.uniforms.fillOpacity.value = highlight.fillOpacity;
    this.uniforms.lineWidthPx.value = highlight.lineWidthPx;
  }
}
