// Usage: npm run db:fixture. It needs pg_dump, which the test of its output does not.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { version as releaseVersion } from '../../package.json';
import { runProgram } from '../support/builtServer';
import { fillEveryTable } from '../support/fillEveryTable';
import { TEAM_ROUTES } from '../support/routeWalk/routes';
import { buildSampleRequest } from '../support/routeWalk/sampleRequests';
import type { TeamFixture } from '../support/routeWalk/teamFixture';
import { startTestServer } from '../support/testServer';
import { FIXTURE_DIRECTORY, FIXTURE_ENVIRONMENT, type Recording } from './releaseFixture';

const DUMP_OPTIONS = ['--column-inserts', '--no-owner', '--no-privileges'];
/** Comments, blank lines and the commands that only psql understands. */
const OMITTED_LINE_PATTERN = /^(--.*|\\.*)?\n/gm;

async function recordResponses(fixture: TeamFixture): Promise<Recording> {
  const responseByPath: Recording['responseByPath'] = {};
  for (const route of TEAM_ROUTES.filter(({ method }) => method === 'GET')) {
    const { path } = await buildSampleRequest(route, fixture);
    // Some lists require this filter, and the other routes ignore it.
    const filteredPath = `${path}?designId=${fixture.parameters.designId}`;
    responseByPath[filteredPath] = await fixture.admin.requestJson('GET', filteredPath);
  }
  return { recordedAt: new Date().toISOString(), email: fixture.admin.email, responseByPath };
}

// The fake checkout page needs the server's real origin, so the fixture's origin is substituted afterward.
const server = await startTestServer({ environment: { ...FIXTURE_ENVIRONMENT, PUBLIC_ORIGIN: undefined } });
try {
  const recording = await recordResponses(await fillEveryTable(server));
  const recordingText = JSON.stringify(recording).replaceAll(server.baseUrl, FIXTURE_ENVIRONMENT.PUBLIC_ORIGIN);
  const { stdout: dump } = await runProgram('pg_dump', [...DUMP_OPTIONS, server.context.config.DATABASE_URL]);
  await writeFile(join(FIXTURE_DIRECTORY, `${releaseVersion}.json`), recordingText);
  await writeFile(join(FIXTURE_DIRECTORY, `${releaseVersion}.sql`), dump.replace(OMITTED_LINE_PATTERN, ''));
} finally {
  await server.stop();
}
