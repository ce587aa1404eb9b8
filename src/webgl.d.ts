// React Native's TypeScript configuration has no DOM library. These are the WebGL members that the app calls directly.
interface WebGLRenderingContext {
  getProgramInfoLog(program: object): string | null;
}

interface WebGL2RenderingContext {
  readonly COLOR_BUFFER_BIT: number;
  readonly COLOR_ATTACHMENT0: number;
  readonly DRAW_FRAMEBUFFER: number;
  readonly NEAREST: number;
  readonly RENDERBUFFER: number;
  readonly RGBA8: number;
  bindFramebuffer(target: number, framebuffer: object | null): void;
  bindRenderbuffer(target: number, renderbuffer: object | null): void;
  blitFramebuffer(...rectanglesMaskAndFilter: number[]): void;
  createFramebuffer(): object;
  createRenderbuffer(): object;
  deleteFramebuffer(framebuffer: object): void;
  deleteRenderbuffer(renderbuffer: object): void;
  framebufferRenderbuffer(target: number, attachment: number, renderbufferTarget: number, renderbuffer: object): void;
  renderbufferStorage(target: number, internalFormat: number, width: number, height: number): void;
}
