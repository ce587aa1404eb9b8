import { createClient, createDesign, signUpUser, type ApiUser } from '../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../apiClient/templates';
import { PRO_CLIENTS, PRO_PLUS_CLIENTS } from '../server/seed/sampleData';

/** Creates a contractor on Pro with the sample clients and their designs. */
export async function signUpWithClients(serverUrl: string): Promise<ApiUser> {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  for (const { designs, ...clientFields } of [...PRO_CLIENTS, ...PRO_PLUS_CLIENTS]) {
    const client = await createClient(user, clientFields);
    for (const { name, templateId } of designs) {
      const design = await createDesign(user, { name, clientId: client.id, spec: getTemplateSpec(templateId) });
      await uploadTemplateThumbnail(user, design.id, templateId);
    }
  }
  return user;
}
