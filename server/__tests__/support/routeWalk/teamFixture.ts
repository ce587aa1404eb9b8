import { DELIVERY_SKU, type CompanyProfile } from '@patiowright/core';
import { basename } from 'node:path';
import {
  createClient,
  createDesign,
  createQuote,
  createRender,
  reportAskReply,
  sendInvitation,
  signUpAiUser,
  submitOrder,
  type ApiUser,
} from '../../../../dev/apiClient';
import { createImage, uploadImage } from '../images';
import type { TestServer } from '../testServer';

export type TeamFixture = {
  admin: ApiUser;
  /** Occurs in every name and email address of the team, so it shows that a response holds the team's data. */
  marker: string;
  /** A value for each path parameter of the server. */
  parameters: Record<string, string>;
};

async function createCompanyLogo(admin: ApiUser, companyName: string): Promise<string> {
  await admin.requestJson('PUT', '/v1/team/company-profile', { name: companyName });
  const { logoUrl } = await uploadImage<CompanyProfile>(admin, '/v1/team/company-profile/logo');
  return basename(new URL(String(logoUrl)).pathname);
}

/** Creates a team that has one of each resource. */
export async function createTeamFixture(server: TestServer): Promise<TeamFixture> {
  const marker = `private-${crypto.randomUUID()}`;
  const admin = await signUpAiUser(server.baseUrl, { displayName: marker, email: `${marker}@example.com` });
  const client = await createClient(admin, { name: marker });
  const design = await createDesign(admin, { name: marker, clientId: client.id });
  const quote = await createQuote(admin, design.id);
  const image = await createImage().toBuffer();

  const parameters = {
    clientId: client.id,
    designId: design.id,
    invitationId: (await sendInvitation(admin, `invited-${marker}@example.com`)).id,
    mediaId: await createCompanyLogo(admin, marker),
    orderId: (await submitOrder(admin, quote.id)).id,
    quoteId: quote.id,
    renderId: (await createRender(admin, { designId: design.id, photo: image, overlay: image })).id,
    reportId: await reportAskReply(admin, { requestText: marker }),
    sku: DELIVERY_SKU,
    teamId: admin.team.id,
    userId: admin.user.id,
    version: String(design.currentVersion),
  };
  return { admin, marker, parameters };
}
