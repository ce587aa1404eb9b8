import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../crashReporter';
import { isFirebaseConfigured } from './firebase';

const EMAIL_PATTERN = /[^\s@"'<>=]+@[\w-]+(\.[\w-]+)+/g;
/** A query string can hold search text or the signature of a private link. */
const QUERY_STRING_PATTERN = /\?\w+=\S*/g;

function redactText(text: string): string {
  return text.replace(QUERY_STRING_PATTERN, '?[query]').replace(EMAIL_PATTERN, '[email]');
}

/** The copy also omits custom properties, such as a response body. */
function redactError({ name, message, stack }: Error): Error {
  const redactedError = new Error(redactText(message));
  redactedError.name = name;
  redactedError.stack = stack && redactText(stack);
  return redactedError;
}

/** Reports carry no user id, attributes or logs. */
export function createNativeCrashReporter(): CrashReporter {
  if (!isFirebaseConfigured()) {
    return { recordError: () => undefined };
  }

  // getCrashlytics installs the global handler that reports uncaught errors, so it must run before the wrapping.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportUncaughtError(error instanceof Error ? redactError(error) : redactText(String(error)), isFatal);
  });

  return { recordError: error => recordError(crashlytics, redactError(error)) };
}
