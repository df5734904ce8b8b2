export interface CrashReporter {
  /** Uploads `error` as it is, so pass the result of `redactError`. It never throws. */
  recordError(error: Error): void;
}
