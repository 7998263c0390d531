export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Device capabilities for crash reports, social sign-in and notifications. */
export interface AccountServices {
  crashReporter: CrashReporter;
}
