import { NeutralToneMapping, PCFShadowMap, WebGLRenderer, type WebGLRendererParameters } from 'three';

export class KitchenRenderer extends WebGLRenderer {
  /** The original `render`. On a phone, react-three-fiber replaces that method with one that also shows the frame. */
  readonly renderWithoutPresenting = this.render.bind(this);

  constructor(parameters: WebGLRendererParameters) {
    super(parameters);
    this.applySettings();
    // By default three only logs the error and draws nothing.
    this.debug.onShaderError = (gl, program) => {
      throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);
    };
  }

  /** Call it again after react-three-fiber has applied its own defaults. */
  applySettings(): void {
    this.toneMapping = NeutralToneMapping;
    this.shadowMap.enabled = true;
    this.shadowMap.type = PCFShadowMap;
  }
}
