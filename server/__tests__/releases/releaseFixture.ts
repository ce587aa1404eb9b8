import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Holds `<version>.sql`, a dump of that release's database, and `<version>.json`, its `Recording`. */
export const FIXTURE_DIRECTORY = fileURLToPath(new URL('./fixtures', import.meta.url));

/** The variables on which the recorded responses depend. */
export const FIXTURE_ENVIRONMENT = {
  PUBLIC_ORIGIN: 'https://api.example.com',
  SIGNING_SECRET: 'fixture-only-signing-secret-0123456789',
};

/** What the API returned to the user with `email` when the dump was taken. */
export type Recording = { recordedAt: string; email: string; responseByPath: Record<string, object> };

export function readReleaseFixture(releaseVersion: string): { dump: string; recording: Recording } {
  return {
    dump: readFileSync(join(FIXTURE_DIRECTORY, `${releaseVersion}.sql`), 'utf8'),
    recording: JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `${releaseVersion}.json`), 'utf8')),
  };
}
