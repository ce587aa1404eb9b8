import type { Render } from '@patiowright/core';
import {
  buildRenderForm,
  createDesign,
  listRenders,
  signUpAiUser,
  type ApiResponse,
  type ApiUser,
  type RenderFormOptions,
} from '../../../dev/apiClient';
import { createImage } from './images';
import type { TestServer } from './testServer';

export type RenderFixture = { user: ApiUser; designId: string };

export async function createRenderFixture(server: TestServer): Promise<RenderFixture> {
  const user = await signUpAiUser(server.baseUrl);
  return { user, designId: (await createDesign(user)).id };
}

/** By default the photo is green and the overlay is transparent. */
export async function buildSampleRenderForm(
  designId: string,
  overrides?: Partial<RenderFormOptions>,
): Promise<FormData> {
  const photo = await createImage({ background: 'lime' }).jpeg().toBuffer();
  const overlay = await createImage({ width: 90, height: 60, background: 'transparent' }).toBuffer();
  return buildRenderForm({ designId, photo, overlay, ...overrides });
}

export async function requestRender(
  { user, designId }: RenderFixture,
  overrides?: Partial<RenderFormOptions>,
): Promise<ApiResponse<Render>> {
  return user.request('POST', '/v1/renders', await buildSampleRenderForm(designId, overrides));
}

export async function fetchRenders({ user, designId }: RenderFixture): Promise<Render[]> {
  return (await listRenders(user, designId)).items;
}

export async function fetchRemainingCount({ user, designId }: RenderFixture): Promise<number> {
  return (await listRenders(user, designId)).quota.remainingCount;
}
