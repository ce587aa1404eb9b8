import { Vector2, type WebGLProgramParametersWithUniforms } from 'three';
import type { Size, Viewport } from '../camera/types';

const FRAGMENT_DECLARATIONS = `
  uniform vec2 fadeCenter;
  uniform vec2 fadeScale;
  varying vec3 vClipPosition;

  float getViewportOpacity() {
    const float FADE_START = 0.72;
    const float FADE_END = 0.99;
    vec2 offset = (vClipPosition.xy / vClipPosition.z - fadeCenter) * fadeScale;
    float superellipseRadius = sqrt(length(offset * offset));
    return 1.0 - smoothstep(FADE_START, FADE_END, superellipseRadius);
  }
`;

/** Fades the ground toward the edges of the viewport, so that it has no border and stays clear of the controls. */
export class ViewportFade {
  private readonly center = new Vector2();
  private readonly scale = new Vector2();

  fitViewport(size: Size, viewport: Viewport): void {
    this.center.set((2 * viewport.center.x) / size.width - 1, 1 - (2 * viewport.center.y) / size.height);
    this.scale.set(size.width / viewport.width, size.height / viewport.height);
  }

  disable(): void {
    this.scale.setScalar(0);
  }

  /** Declares `getViewportOpacity()` in the fragment shader of a built-in material. */
  extendShader(shader: WebGLProgramParametersWithUniforms): void {
    shader.uniforms.fadeCenter = { value: this.center };
    shader.uniforms.fadeScale = { value: this.scale };
    shader.vertexShader = `varying vec3 vClipPosition;\n${shader.vertexShader}`.replace(
      '#include <project_vertex>',
      '$&\nvClipPosition = gl_Position.xyw;',
    );
    shader.fragmentShader = FRAGMENT_DECLARATIONS + shader.fragmentShader;
  }
}
