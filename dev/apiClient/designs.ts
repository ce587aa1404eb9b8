import {
  createDesignSpec,
  type CreateDesignRequest,
  type Design,
  type SaveVersionRequest,
  type SaveVersionResponse,
} from '@patiowright/core';
import type { ApiUser } from './users';

export function buildDesignRequest(overrides: Partial<CreateDesignRequest> = {}): CreateDesignRequest {
  return { id: crypto.randomUUID(), name: 'Backyard kitchen', spec: createDesignSpec('straight'), ...overrides };
}

export function createDesign(user: ApiUser, overrides: Partial<CreateDesignRequest> = {}): Promise<Design> {
  return user.requestJson('POST', '/v1/designs', buildDesignRequest(overrides));
}

export function getDesign(user: ApiUser, designId: string): Promise<Design> {
  return user.requestJson('GET', `/v1/designs/${designId}`);
}

export function buildVersionRequest(design: Design, overrides: Partial<SaveVersionRequest> = {}): SaveVersionRequest {
  return { idempotencyKey: crypto.randomUUID(), baseVersion: design.currentVersion, spec: design.spec, ...overrides };
}

/** Saves the design's next version, by default with an unchanged spec. */
export async function saveVersion(
  user: ApiUser,
  designId: string,
  overrides: Partial<SaveVersionRequest> = {},
): Promise<SaveVersionResponse> {
  const design = await getDesign(user, designId);
  return user.requestJson('POST', `/v1/designs/${designId}/versions`, buildVersionRequest(design, overrides));
}
