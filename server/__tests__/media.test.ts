import type { CompanyProfile } from '@patiowright/core';
import { getTableName, sql } from 'drizzle-orm';
import { signUpUser } from '../../dev/apiClient';
import { getMedia, storeMedia } from '../src/media/media';
import { createDocumentUrl, createImageUrl } from '../src/media/mediaUrls';
import { deleteOrphanedMedia, MEDIA_REFERENCES } from '../src/media/orphanedMedia';
import { uploadImage } from './support/images';
import { sendConcurrently } from './support/responses';
import { setUpTestServer } from './support/setUpServer';

const server = setUpTestServer();

function storeFile(): Promise<string> {
  return storeMedia(server.context, { contentType: 'application/pdf', content: Buffer.from('content') });
}

test('a signed URL serves the file without a token', async () => {
  const url = createDocumentUrl(server.context, server.baseUrl, await storeFile());

  const response = await fetch(url);

  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(await response.text()).toBe('content');
});

test('a document URL expires after 15 minutes', async () => {
  const url = createDocumentUrl(server.context, server.baseUrl, await storeFile());

  server.clock.advanceTime({ minutes: 15 });

  expect((await fetch(url)).status).toBe(404);
});

test('a signature is not valid for another file', async () => {
  const [mediaId, otherMediaId] = await sendConcurrently(2, storeFile);
  const url = createImageUrl(server.context, server.baseUrl, mediaId);

  const response = await fetch(url.replace(mediaId, otherMediaId));

  expect(response.status).toBe(404);
});

test('a signature is not valid for a later expiry', async () => {
  const url = createImageUrl(server.context, server.baseUrl, await storeFile());

  const response = await fetch(url.replace('expiresAtMs=', 'expiresAtMs=1'));

  expect(response.status).toBe(404);
});

test('an image URL changes at most once a week', async () => {
  const mediaId = await storeFile();

  const dailyUrls = Array.from({ length: 7 }, () => {
    server.clock.advanceTime({ days: 1 });
    return createImageUrl(server.context, server.baseUrl, mediaId);
  });

  expect(new Set(dailyUrls).size).toBeLessThanOrEqual(2);
});

test('an image URL is still valid after six days', async () => {
  const url = createImageUrl(server.context, server.baseUrl, await storeFile());

  server.clock.advanceTime({ days: 6 });

  expect((await fetch(url)).status).toBe(200);
});

describe('the cleanup of orphaned media', () => {
  test('deletes a replaced logo and keeps the current one', async () => {
    const user = await signUpUser(server.baseUrl);
    const replaced = await uploadImage<CompanyProfile>(user, '/v1/team/company-profile/logo');
    const current = await uploadImage<CompanyProfile>(user, '/v1/team/company-profile/logo');
    server.clock.advanceTime({ hours: 2 });

    await deleteOrphanedMedia(server.context);

    expect((await fetch(String(replaced.logoUrl))).status).toBe(404);
    expect((await fetch(String(current.logoUrl))).status).toBe(200);
  });

  test('keeps a file that was just stored', async () => {
    const mediaId = await storeFile();

    await deleteOrphanedMedia(server.context);

    await expect(getMedia(server.context, mediaId)).resolves.toBeDefined();
  });

  test('knows every foreign key that refers to the media table', async () => {
    const { rows } = await server.context.database.execute<{ tableName: string }>(
      sql`select conrelid::regclass::text as "tableName" from pg_constraint where confrelid = 'media'::regclass`,
    );

    const registeredTableNames = MEDIA_REFERENCES.map(column => getTableName(column.table));
    expect(registeredTableNames.sort()).toEqual(rows.map(row => row.tableName).sort());
  });
});
