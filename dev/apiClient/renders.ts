import type { CreateRenderRequest, Render, RenderPage } from '@patiowright/core';
import type { ApiUser } from './users';

export type RenderFormOptions = Partial<CreateRenderRequest> & {
  designId: string;
  photo: Uint8Array;
  overlay: Uint8Array;
};

export function buildRenderForm({ photo, overlay, ...fields }: RenderFormOptions): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: crypto.randomUUID(), version: 1, ...fields })) {
    form.append(name, String(value));
  }
  form.append('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'yard.jpg');
  form.append('overlay', new Blob([new Uint8Array(overlay)], { type: 'image/png' }), 'kitchen.png');
  return form;
}

export function createRender(user: ApiUser, options: RenderFormOptions): Promise<Render> {
  return user.requestJson('POST', '/v1/renders', buildRenderForm(options));
}

export function listRenders(user: ApiUser, designId: string): Promise<RenderPage> {
  return user.requestJson('GET', `/v1/renders?designId=${designId}`);
}
