import { Router, type Request } from 'express';
import { createFcmPushSender, fcmConfigSchema } from '../../src/integrations/push/fcmPushSender';
import type { PushMessage, PushSender } from '../../src/integrations/push/types';
import {
  generateGoogleEnvironment,
  GOOGLE_ACCESS_TOKEN,
  startGoogleMock,
  type GoogleMock,
} from '../support/googleMock';

const MESSAGE: PushMessage = { token: 'token', title: 'Title', body: 'Body', tag: 'tag', url: 'patiowright://link' };

let google: GoogleMock;
let sender: PushSender;
let lastRequest: Request;
let nextReply: { status: number; body: object };

beforeAll(async () => {
  const router = Router().use((request, response) => {
    lastRequest = request;
    response.status(nextReply.status).json(nextReply.body);
  });
  google = await startGoogleMock(router);
  const config = fcmConfigSchema.parse({ ...generateGoogleEnvironment(), FCM_PROJECT_ID: 'test-project' });
  sender = createFcmPushSender(config, google.fetchImplementation);
});
afterAll(() => google.stop());

function replyWithError(status: number, errorCode: string): void {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  nextReply = { status, body: { error: { code: status, message: errorCode, details } } };
}

test('sends a tagged notification as the service account', async () => {
  nextReply = { status: 200, body: { name: 'projects/test-project/messages/1' } };

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(lastRequest.url).toBe('/v1/projects/test-project/messages:send');
  expect(lastRequest.headers.authorization).toBe(`Bearer ${GOOGLE_ACCESS_TOKEN}`);
  expect(lastRequest.body.message).toMatchObject({
    token: 'token',
    notification: { title: 'Title', body: 'Body' },
    data: { tag: 'tag', url: 'patiowright://link' },
    android: { notification: { channel_id: 'orders', tag: 'tag' } },
    apns: { headers: { 'apns-collapse-id': 'tag' } },
  });
});

test.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [429, 'QUOTA_EXCEEDED', 'rateLimited'],
])('%i %s has the result %s', async (status, errorCode, expectedResult) => {
  replyWithError(status, errorCode);

  expect(await sender.sendPush(MESSAGE)).toBe(expectedResult);
});

test.each([
  [400, 'INVALID_ARGUMENT'],
  [403, 'SENDER_ID_MISMATCH'],
  [503, 'UNAVAILABLE'],
])('%i %s rejects, so that the job keeps the token and retries', async (status, errorCode) => {
  replyWithError(status, errorCode);

  await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({ status });
});
