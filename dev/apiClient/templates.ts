import { DESIGN_TEMPLATES, type DesignSpec } from '@patiowright/core';
import { readFile } from 'node:fs/promises';
import { getDesign } from './designs';
import type { ApiUser } from './users';

export function getTemplateSpec(templateId: string): DesignSpec {
  const template = DESIGN_TEMPLATES.find(candidate => candidate.id === templateId);
  if (!template) {
    throw new RangeError(`templateId must name a design template, received ${templateId}`);
  }
  return template.spec;
}

/** Uploads the template's image as the thumbnail of the design's current version. Run it from the repository's root. */
export async function uploadTemplateThumbnail(user: ApiUser, designId: string, templateId: string): Promise<void> {
  const { currentVersion } = await getDesign(user, designId);
  const formData = new FormData();
  formData.append('image', new Blob([await readFile(`assets/images/template/${templateId}.jpg`)]));
  await user.requestJson('PUT', `/v1/designs/${designId}/versions/${currentVersion}/thumbnail`, formData);
}
