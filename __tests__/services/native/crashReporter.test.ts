import '../../support/nativeMocks';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createNativeCrashReporter } from '../../../src/services/native/crashReporter';

function getReportedError(): Error {
  const [[, error]] = jest.mocked(recordError).mock.calls;
  return error;
}

test('does not call Crashlytics without the Firebase files', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createNativeCrashReporter().recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('reports the name, message and stack of an error', () => {
  const error = new RangeError('Render failed');

  createNativeCrashReporter().recordError(error);

  expect(getReportedError()).toMatchObject({ name: 'RangeError', message: 'Render failed', stack: error.stack });
});

test.each([
  ['Invite failed: email=Pro.Tester+1@example.com', 'Invite failed: email=[email]'],
  ['GET /v1/clients?search=Lakeview&limit=20 failed', 'GET /v1/clients?[query] failed'],
])('reports "%s" as "%s"', (message, expectedMessage) => {
  createNativeCrashReporter().recordError(new Error(message));

  expect(getReportedError()).toMatchObject({
    message: expectedMessage,
    stack: expect.stringContaining(expectedMessage),
  });
});

test('redacts an uncaught error before the Crashlytics handler receives it', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createNativeCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('Unknown member member@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('Unknown member [email]'), true);
});
