import { signInUser } from '../../../dev/apiClient';
import { setUpTestServer } from '../support/setUpServer';
import { readReleaseFixture } from './releaseFixture';

const { dump, recording } = readReleaseFixture('1.0.0');

describe.each([
  { kind: 'default', storedName: "Test user's team", expectedName: 'Test user’s team' },
  { kind: 'typed', storedName: "The mason's team", expectedName: "The mason's team" },
])('a $kind team name of release 1.0.0', ({ storedName, expectedName }) => {
  const server = setUpTestServer({
    dump: `${dump}
      UPDATE public.users SET display_name = 'Test user';
      UPDATE public.teams SET name = $name$${storedName}$name$;`,
  });

  test(`is migrated to ${expectedName}`, async () => {
    const { team } = await signInUser(server.baseUrl, recording.email);

    expect(team.name).toBe(expectedName);
  });
});
