import '../../support/nativeMocks';
import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../../src/services/native/network';
import type { UploadRequest } from '../../../src/services/network';

/** Starts an upload with React Native's FormData, and returns the XMLHttpRequest mock that the test completes. */
function startUpload(overrides: Partial<UploadRequest> = {}) {
  const request = {
    status: 413,
    responseText: 'Too large',
    upload: { onprogress: jest.fn() },
    onabort: jest.fn(),
    onerror: jest.fn(),
    onload: jest.fn(),
    ontimeout: jest.fn(),
    abort: (): void => request.onabort(),
    open: jest.fn(),
    send: jest.fn(),
    setRequestHeader: jest.fn(),
  };
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: jest.fn(() => request),
  });
  const response = createNativeNetwork().upload({
    method: 'POST',
    url: 'https://api.example.com/v1/renders',
    headers: {},
    fields: {},
    files: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
  return { request, response };
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementationOnce(jest.fn().mockImplementation(notify => notify({ isConnected })));

  createNativeNetwork().subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("turns off NetInfo's requests to a third-party server", () => {
  createNativeNetwork();

  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('uploads fields as text parts and files by their uri', () => {
  const photo = { uri: 'file:///yard.jpg', name: 'yard.jpg', mimeType: 'image/jpeg' };

  const { request } = startUpload({ fields: { version: '3' }, files: { photo } });

  const [[formData]] = request.send.mock.calls;
  expect(formData.getParts()).toMatchObject([
    { fieldName: 'version', string: '3' },
    { fieldName: 'photo', uri: 'file:///yard.jpg', name: 'yard.jpg', type: 'image/jpeg' },
  ]);
});

test('sets the given headers and leaves Content-Type to the native layer', () => {
  const { request } = startUpload({ headers: { Authorization: 'Bearer token' } });

  expect(request.setRequestHeader.mock.calls).toEqual([['Authorization', 'Bearer token']]);
});

test('reports progress as a fraction once the total is known', () => {
  const onProgress = jest.fn();
  const { request } = startUpload({ onProgress });

  request.upload.onprogress({ loaded: 0, total: 0 });
  request.upload.onprogress({ loaded: 50, total: 200 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('resolves an upload with an HTTP error status', async () => {
  const { request, response } = startUpload();

  request.onload();

  await expect(response).resolves.toEqual({ status: 413, bodyText: 'Too large' });
});

test.each([
  ['onerror', 'Upload failed'],
  ['ontimeout', 'Upload timed out'],
] as const)('rejects an upload after %s', async (handlerName, expectedMessage) => {
  const { request, response } = startUpload();

  request[handlerName]();

  await expect(response).rejects.toThrow(expectedMessage);
});

test('rejects an upload when its signal aborts', async () => {
  const controller = new AbortController();
  const { response } = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toThrow('Upload aborted');
});

test('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { request, response } = startUpload({ signal: controller.signal });

  await expect(response).rejects.toThrow('Upload aborted');
  expect(request.send).not.toHaveBeenCalled();
});
