import type { ComponentType, ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { Texture, WebGLRenderer } from 'three';

/** The props that the app passes to a react-three-fiber `Canvas`. */
export type GraphicsCanvasProps = {
  gl: (rendererParameters: object) => Promise<WebGLRenderer>;
  frameloop: 'demand' | 'never';
  children: ReactNode;
};

/** An imported image: an asset id or a URI. */
export type TextureSource = ImageRequireSource | string;

export type LoadTexture = (source: TextureSource) => Promise<Texture>;

export type SnapshotOptions = {
  widthPx: number;
  heightPx: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1; a PNG ignores it. */
  quality: number;
};

/** An implementation must not evaluate three before `Canvas` first renders, because that would delay the app's start. */
export type Graphics = {
  /** Mounts its children again, with a new renderer, after the GL context is lost. */
  Canvas: ComponentType<GraphicsCanvasProps>;
  loadTexture: LoadTexture;
  /** Encodes `framebuffer` and resolves to the URI of a temporary file. */
  takeSnapshot: (gl: WebGL2RenderingContext, framebuffer: object, options: SnapshotOptions) => Promise<string>;
};
