import type { CompanyProfile } from '@patiowright/core';
import { signUpTeammate, signUpUser, type ApiUser } from '../../dev/apiClient';
import { buildUploadForm, createImage, downloadImage } from './support/images';
import { setUpTestServer } from './support/setUpServer';

const PROFILE_PATH = '/v1/team/company-profile';
const LOGO_PATH = `${PROFILE_PATH}/logo`;

const server = setUpTestServer();

async function uploadLogo(user: ApiUser): Promise<CompanyProfile> {
  const logo = await createImage({ width: 1200, height: 400, background: 'transparent' }).toBuffer();
  return user.requestJson('PUT', LOGO_PATH, buildUploadForm(logo));
}

test('a new team has an empty profile', async () => {
  const user = await signUpUser(server.baseUrl);

  const profile = await user.requestJson('GET', PROFILE_PATH);

  expect(profile).toMatchObject({ name: null, terms: null, logoUrl: null });
});

test("a member reads the profile that the team's admin saved", async () => {
  const admin = await signUpUser(server.baseUrl);
  const member = await signUpTeammate(admin);

  await admin.requestJson('PUT', PROFILE_PATH, { name: 'Stone & Ember', licenseNumber: 'TX-1' });

  expect(await member.requestJson('GET', PROFILE_PATH)).toMatchObject({ name: 'Stone & Ember', licenseNumber: 'TX-1' });
});

test('saving the profile with an unchanged name keeps the name of a renamed team', async () => {
  const user = await signUpUser(server.baseUrl);
  await user.requestJson('PUT', PROFILE_PATH, { name: 'Stone & Ember' });
  await user.requestJson('PATCH', '/v1/team', { name: 'Austin crew' });

  await user.requestJson('PUT', PROFILE_PATH, { name: 'Stone & Ember', licenseNumber: 'TX-1' });

  expect(await user.requestJson('GET', '/v1/me')).toMatchObject({ team: { name: 'Austin crew' } });
});

test('a logo is scaled down and keeps its transparency', async () => {
  const user = await signUpUser(server.baseUrl);

  const { logoUrl } = await uploadLogo(user);

  const logo = await downloadImage(logoUrl);
  expect(await logo.metadata()).toMatchObject({ format: 'png', width: 600, height: 200, hasAlpha: true });
});

test('saving the fields keeps the logo', async () => {
  const user = await signUpUser(server.baseUrl);
  await uploadLogo(user);

  const profile = await user.requestJson<CompanyProfile>('PUT', PROFILE_PATH, { name: 'Stone & Ember' });

  expect(profile.logoUrl).not.toBeNull();
});

test('removing the logo keeps the fields', async () => {
  const user = await signUpUser(server.baseUrl);
  await user.requestJson('PUT', PROFILE_PATH, { name: 'Stone & Ember' });
  await uploadLogo(user);

  const profile = await user.requestJson('DELETE', LOGO_PATH);

  expect(profile).toMatchObject({ name: 'Stone & Ember', logoUrl: null });
});
