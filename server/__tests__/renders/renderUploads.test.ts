import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import sharp from 'sharp';
import { setAiConsent, setPlan } from '../../../dev/apiClient';
import { media } from '../../src/media/schema';
import { createImage, downloadImage } from '../support/images';
import {
  buildSampleRenderForm,
  createRenderFixture,
  fetchRemainingCount,
  fetchRenders,
  requestRender,
  type RenderFixture,
} from '../support/renders';
import { expectApiError, fetchPages, sendConcurrently } from '../support/responses';
import { MALFORMED_FORM_VALUES } from '../support/routeWalk/malformedFormValues';
import { setUpTestServer } from '../support/setUpServer';

const EXIF_ROTATE_CLOCKWISE = 6;

const server = setUpTestServer();
let fixture: RenderFixture;

beforeEach(async () => {
  fixture = await createRenderFixture(server);
});

test('an upload queues a render of that version', async () => {
  const response = await requestRender(fixture);

  expect(response).toMatchObject({ status: 201, body: { state: 'queued', version: 1, resultUrl: null } });
});

test('a sideways 48-megapixel JPEG is stored upright', async () => {
  const blackLeftHalf = sharp({ create: { width: 4000, height: 6000, channels: 3, background: 'black' } });
  const photo = await blackLeftHalf
    .extend({ right: 4000, background: 'white' })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();

  const { body } = await requestRender(fixture, { photo });

  const storedPhoto = await downloadImage(body.photoUrl);
  const topRow = await storedPhoto.extract({ left: 0, top: 0, width: body.widthPx, height: 1 }).raw().toBuffer();
  expect(Math.max(...topRow)).toBe(0);
});

test('a PNG photo is stored as a JPEG', async () => {
  const { body } = await requestRender(fixture, { photo: await createImage().toBuffer() });

  expect(await (await downloadImage(body.photoUrl)).metadata()).toMatchObject({ format: 'jpeg' });
});

test('a Display P3 JPEG with GPS tags, as an iPhone exports, is stored without its metadata', async () => {
  const exif = { IFD0: { Make: 'Apple' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } };
  const photo = await createImage().withExif(exif).withIccProfile('p3').jpeg().toBuffer();

  const { body } = await requestRender(fixture, { photo });

  expect(await (await downloadImage(body.photoUrl)).metadata()).not.toHaveProperty('exif');
});

test.each([
  [
    { width: 90, height: 60 },
    { width: 1536, height: 1024 },
  ],
  [
    { width: 60, height: 60 },
    { width: 1024, height: 1024 },
  ],
  [
    { width: 60, height: 90 },
    { width: 1024, height: 1536 },
  ],
])('under an overlay of %o the photo is cropped to %o', async (overlaySize, expectedSize) => {
  const { body } = await requestRender(fixture, { overlay: await createImage(overlaySize).toBuffer() });

  expect(await (await downloadImage(body.photoUrl)).metadata()).toMatchObject(expectedSize);
});

test('a text file named .jpg is refused and uses no quota', async () => {
  const response = await requestRender(fixture, { photo: Buffer.from('not an image') });

  expectApiError(response, 422, { code: 'invalidImage' });
  expect(await fetchRemainingCount(fixture)).toBe(30);
});

test('a 200 MB upload is refused before its body is sent', async () => {
  const request = sendHttpRequest(`${server.baseUrl}/v1/renders`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${fixture.user.tokens.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': 200 * 1024 * 1024,
    },
  });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

describe.each(['id', 'designId', 'version'])('the field %s', fieldName => {
  test.each(Object.entries(MALFORMED_FORM_VALUES))('with a %s is an invalid request', async (_valueName, values) => {
    const form = await buildSampleRenderForm(fixture.designId);
    form.delete(fieldName);
    values.forEach(value => form.append(fieldName, value));

    const response = await fixture.user.request('POST', '/v1/renders', form);

    expectApiError(response, 400, { code: 'invalidRequest' });
  });
});

test('a repeated id starts one render', async () => {
  const id = crypto.randomUUID();

  const responses = await sendConcurrently(2, () => requestRender(fixture, { id }));

  expect(responses).toMatchObject([{ body: { id } }, { body: { id } }]);
  expect(await fetchRemainingCount(fixture)).toBe(29);
});

test('a repeated id stores no second copy of the images', async () => {
  const { body: render } = await requestRender(fixture);
  const mediaCount = await server.context.database.$count(media);

  await requestRender(fixture, { id: render.id });

  expect(await server.context.database.$count(media)).toBe(mediaCount);
});

test('the id of another team’s render is not found', async () => {
  const { body: foreignRender } = await requestRender(await createRenderFixture(server));

  expectApiError(await requestRender(fixture, { id: foreignRender.id }), 404, { code: 'notFound' });
});

test('a version that was never saved is not found', async () => {
  expectApiError(await requestRender(fixture, { version: 2 }), 404, { code: 'notFound' });
});

test('a render requires Pro+', async () => {
  await setPlan(fixture.user, 'pro');

  expectApiError(await requestRender(fixture), 402, { code: 'planRequired', feature: 'photoRenders' });
});

test('a render requires AI consent', async () => {
  await setAiConsent(fixture.user, false);

  expectApiError(await requestRender(fixture), 403, { code: 'aiConsentRequired' });
});

test('renders stay readable after the plan has ended', async () => {
  await requestRender(fixture);

  await setPlan(fixture.user, 'free');

  expect(await fetchRenders(fixture)).toHaveLength(1);
});

test('the list is paged, newest first', async () => {
  const { body: older } = await requestRender(fixture);
  const { body: newer } = await requestRender(fixture);

  const pages = await fetchPages(fixture.user, '/v1/renders', { designId: fixture.designId, limit: '1' });

  expect(pages).toMatchObject([[{ id: newer.id }], [{ id: older.id }]]);
});
