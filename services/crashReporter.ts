export interface CrashReporter {
  /** Reports uncaught errors from now on, without any of the user's data. */
  start(): void;
}
