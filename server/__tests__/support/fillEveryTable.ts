import { createUniqueEmail, payDeposit, saveVersion } from '../../../dev/apiClient';
import { ALL_FIELDS_SPEC } from '../../../dev/sampleDesigns';
import { STAFF_TEST_EMAIL } from '../../../dev/server/seed/testLogins';
import { createStaffSession } from '../../src/office/auth/staffSessions';
import { registerDevice } from './devices';
import { uploadImage } from './images';
import { createTeamFixture, type TeamFixture } from './routeWalk/teamFixture';
import type { TestServer } from './testServer';

/** Adds rows to every table, and leaves jobs in the queue. */
export async function fillEveryTable(server: TestServer): Promise<TeamFixture> {
  const fixture = await createTeamFixture(server);
  const { admin, parameters } = fixture;
  await uploadImage(admin, `/v1/designs/${parameters.designId}/versions/1/thumbnail`);
  await admin.requestJson('POST', `/v1/quotes/${parameters.quoteId}/pdf`);
  await saveVersion(admin, parameters.designId, { spec: ALL_FIELDS_SPEC, note: 'Added a bar' });
  await payDeposit(admin, parameters.orderId);
  await registerDevice(admin);
  await server.requestJson('POST', '/v1/auth/codes', { email: createUniqueEmail() });
  await createStaffSession(server.context, STAFF_TEST_EMAIL);
  return fixture;
}
