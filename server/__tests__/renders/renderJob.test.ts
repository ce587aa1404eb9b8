import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { ModelError } from '../../src/integrations/ai/types';
import { generateRenderJob } from '../../src/renders/renderJob';
import { failStalledRenders } from '../../src/renders/renderStates';
import { contentReports } from '../../src/reports/schema';
import { createImage, downloadImage } from '../support/images';
import {
  createRenderFixture,
  fetchRemainingCount,
  fetchRenders,
  requestRender,
  type RenderFixture,
} from '../support/renders';
import { setUpTestServer } from '../support/setUpServer';

const editImage = jest.fn();

const server = setUpTestServer({ integrations: { imageModel: { editImage } } });
let fixture: RenderFixture;
let whiteImage: Buffer;

beforeAll(async () => {
  whiteImage = await createImage({ background: 'white' }).jpeg().toBuffer();
});
beforeEach(async () => {
  editImage.mockReset().mockResolvedValue(whiteImage);
  fixture = await createRenderFixture(server);
});
afterEach(() => server.runJobs());

/** Runs a render's job up to its call of the model and no further, as a worker that is killed there does. */
async function startStalledJob(): Promise<{ renderId: string; resumeJob: () => Promise<void> }> {
  const renderId = (await requestRender(fixture)).body.id;
  const modelCall = new Promise<(result: Buffer) => void>(resolveCall => {
    editImage.mockImplementationOnce(() => new Promise(resolveResult => resolveCall(resolveResult)));
  });
  const job = generateRenderJob.run(server.context, { renderId });
  const resolveResult = await modelCall;

  function resumeJob(): Promise<void> {
    resolveResult(whiteImage);
    return job;
  }
  return { renderId, resumeJob };
}

async function failStalledRendersAfter(minutes: number): Promise<void> {
  server.clock.advanceTime({ minutes });
  await failStalledRenders(server.context);
}

test('the model receives the kitchen where the user placed it on the photo', async () => {
  const redLeftHalf = createImage({ width: 45, height: 60, background: 'red' }).extend({
    right: 45,
    background: 'transparent',
  });
  await requestRender(fixture, { overlay: await redLeftHalf.toBuffer() });

  await server.runJobs();

  const image = sharp(editImage.mock.calls[0][0].image.content);
  const pixels = await image.resize(2, 1, { fit: 'fill' }).threshold(128, { grayscale: false }).raw().toBuffer();
  expect([...pixels]).toEqual([255, 0, 0, 0, 255, 0]);
});

test('the prompt names the finishes of the design', async () => {
  await requestRender(fixture);

  await server.runJobs();

  expect(editImage.mock.calls[0][0].prompt).toMatch(/Countertop: .*granite.*\nSiding: .*stone/i);
});

test('the result has a label drawn into it', async () => {
  await requestRender(fixture);

  await server.runJobs();

  const [render] = await fetchRenders(fixture);
  const { channels } = await (await downloadImage(render.resultUrl)).stats();
  expect(channels[0].min).toBeLessThan(64);
});

test.each([
  [new ModelError('invalidInput'), 'photoRejected'],
  [new ModelError('rateLimit'), 'modelUnavailable'],
  [new ModelError('timeout'), 'modelUnavailable'],
  [new Error('Unexpected'), 'interrupted'],
])('%s fails the render with %s', async (modelError, expectedError) => {
  editImage.mockRejectedValue(modelError);
  await requestRender(fixture);

  await server.runJobs();

  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed', error: expectedError }]);
});

test('a render that is deleted while queued never reaches the model', async () => {
  const { body } = await requestRender(fixture);
  await fixture.user.requestJson('DELETE', `/v1/renders/${body.id}`);

  await server.runJobs();

  expect(editImage).not.toHaveBeenCalled();
});

test('a report keeps the result of a render that is then deleted', async () => {
  const { body } = await requestRender(fixture);
  await server.runJobs();
  const id = crypto.randomUUID();

  await fixture.user.requestJson('POST', `/v1/renders/${body.id}/reports`, { id, reason: 'offensive' });
  await fixture.user.requestJson('DELETE', `/v1/renders/${body.id}`);

  const reports = await server.context.database.select().from(contentReports).where(eq(contentReports.id, id));
  expect(reports).toMatchObject([{ kind: 'render', imageMediaId: expect.any(String) }]);
});

describe('a worker that is killed', () => {
  test('during a render leaves it failed, with its count given back', async () => {
    await startStalledJob();

    await failStalledRendersAfter(6);

    expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed', error: 'interrupted' }]);
    expect(await fetchRemainingCount(fixture)).toBe(30);
  });

  test('during a render leaves it ready for a retry', async () => {
    const { renderId } = await startStalledJob();
    await failStalledRendersAfter(6);

    await fixture.user.requestJson('POST', `/v1/renders/${renderId}/retry`);
    await server.runJobs();

    expect(await fetchRenders(fixture)).toMatchObject([{ state: 'done' }]);
  });

  test('before it starts a render does not leave it queued', async () => {
    await requestRender(fixture);

    await failStalledRendersAfter(31);

    expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed', error: 'interrupted' }]);
  });
});

test('a slow render within the model’s timeout finishes', async () => {
  const { resumeJob } = await startStalledJob();
  await failStalledRendersAfter(3);

  await resumeJob();

  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'done' }]);
});

test('a result that arrives after its render has failed is discarded', async () => {
  const { resumeJob } = await startStalledJob();
  await failStalledRendersAfter(6);

  await resumeJob();

  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed', resultUrl: null }]);
});
