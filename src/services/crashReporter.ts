export type CrashReporter = {
  recordError: (error: Error) => void;
};
