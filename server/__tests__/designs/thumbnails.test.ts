import { MAX_IMAGE_BYTES, type UploadThumbnailResponse } from '@patiowright/core';
import {
  createDesign,
  createQuote,
  getDesign,
  getOrder,
  saveVersion,
  setPlan,
  signUpUser,
  submitOrder,
} from '../../../dev/apiClient';
import { runInTransaction } from '../../src/db/transaction';
import { designVersions } from '../../src/designs/schema';
import { waitForBlockedQuery } from '../support/databaseLocks';
import { buildUploadForm, createImage, createJpegWithDeclaredSize, downloadImage } from '../support/images';
import { expectApiError, fetchPages } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

/** Uploads the thumbnail of a new design's first version. */
async function uploadThumbnail(body: unknown) {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);
  const response = await user.request<UploadThumbnailResponse>(
    'PUT',
    `/v1/designs/${design.id}/versions/1/thumbnail`,
    body,
  );
  return { user, design, response };
}

test('a design carries its thumbnail as a JPEG at display size', async () => {
  const image = await createImage({ width: 2160, height: 1200 }).toBuffer();

  const { user, design } = await uploadThumbnail(buildUploadForm(image));

  const thumbnail = await downloadImage((await getDesign(user, design.id)).thumbnailUrl);
  expect(await thumbnail.metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 600 });
});

test('a thumbnail belongs to its own version only', async () => {
  const { user, design } = await uploadThumbnail(buildUploadForm(await createImage().toBuffer()));

  await saveVersion(user, design.id);

  expect(await fetchPages(user, `/v1/designs/${design.id}/versions`)).toMatchObject([
    [{ thumbnailUrl: null }, { thumbnailUrl: expect.stringContaining(`${server.baseUrl}/v1/media/`) }],
  ]);
});

test('a second upload keeps the first thumbnail', async () => {
  const { user, design, response } = await uploadThumbnail(buildUploadForm(await createImage().toBuffer()));
  const secondForm = buildUploadForm(await createImage({ background: 'blue' }).toBuffer());

  await user.requestJson('PUT', `/v1/designs/${design.id}/versions/1/thumbnail`, secondForm);

  expect((await getDesign(user, design.id)).thumbnailUrl).toBe(response.body.thumbnailUrl);
});

test('concurrent uploads agree on one thumbnail', async () => {
  const user = await signUpUser(server.baseUrl);
  const path = `/v1/designs/${(await createDesign(user)).id}/versions/1/thumbnail`;
  const image = await createImage().toBuffer();
  const uploadImage = () => user.requestJson<UploadThumbnailResponse>('PUT', path, buildUploadForm(image));

  const uploads = await runInTransaction(server.context, async ({ database }) => {
    await database.select().from(designVersions).for('update');
    const pendingUploads = [uploadImage(), uploadImage()];
    await waitForBlockedQuery(server, pendingUploads.length);
    return pendingUploads;
  });

  const [firstUpload, secondUpload] = await Promise.all(uploads);
  expect(secondUpload.thumbnailUrl).toBe(firstUpload.thumbnailUrl);
});

test('an order keeps its thumbnail after another upload', async () => {
  const { user, design, response } = await uploadThumbnail(buildUploadForm(await createImage().toBuffer()));
  await setPlan(user, 'pro');
  const order = await submitOrder(user, (await createQuote(user, design.id)).id);
  const secondForm = buildUploadForm(await createImage({ background: 'blue' }).toBuffer());

  await user.requestJson('PUT', `/v1/designs/${design.id}/versions/1/thumbnail`, secondForm);

  expect((await getOrder(user, order.id)).thumbnailUrl).toBe(response.body.thumbnailUrl);
});

test('a rotated photo is stored upright and without EXIF data', async () => {
  const photo = await createImage({ width: 80, height: 60 }).jpeg().withMetadata({ orientation: 6 }).toBuffer();

  const { response } = await uploadThumbnail(buildUploadForm(photo));

  const { width, height, exif } = await (await downloadImage(response.body.thumbnailUrl)).metadata();
  expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
});

test('transparency becomes white', async () => {
  const image = await createImage({ background: 'transparent' }).toBuffer();

  const { response } = await uploadThumbnail(buildUploadForm(image));

  const { channels } = await (await downloadImage(response.body.thumbnailUrl)).stats();
  expect(channels.map(channel => channel.min)).toEqual([255, 255, 255]);
});

test.each([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['a text file', 'not an image'],
  ['an empty file', ''],
])('%s is rejected as an invalid image', async (_description, content) => {
  const { response } = await uploadThumbnail(buildUploadForm(Buffer.from(content)));

  expectApiError(response, 422, { code: 'invalidImage' });
});

test('a truncated JPEG is rejected as an invalid image', async () => {
  const photo = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();

  const { response } = await uploadThumbnail(buildUploadForm(photo.subarray(0, photo.length / 2)));

  expectApiError(response, 422, { code: 'invalidImage' });
});

test('a file over 25 MB is too large', async () => {
  const { response } = await uploadThumbnail(buildUploadForm(Buffer.alloc(MAX_IMAGE_BYTES + 1)));

  expectApiError(response, 413, { code: 'payloadTooLarge' });
});

test('an image over 100 megapixels is too large', async () => {
  const image = await createJpegWithDeclaredSize({ width: 10_001, height: 10_000 });

  const { response } = await uploadThumbnail(buildUploadForm(image));

  expectApiError(response, 413, { code: 'payloadTooLarge' });
});

test.each([
  ['a JSON body', { image: 'text' }],
  ['a file in another field', buildUploadForm(Buffer.from('content'), 'photo')],
])('%s is rejected as an invalid request', async (_description, body) => {
  const { response } = await uploadThumbnail(body);

  expectApiError(response, 400, { code: 'invalidRequest' });
});
