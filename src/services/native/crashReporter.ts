import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../account';

const REDACTED_TEXT = '[REDACTED]';
/** The engine words these errors from identifiers in the code. Any other message can quote user data. */
const ENGINE_ERROR_CLASSES = ['TypeError', 'ReferenceError', 'RangeError'];
/** Email addresses, decimal numbers, and quoted text other than one lower-camel-case identifier. */
const PERSONAL_TEXT_PATTERN = /('[a-z_]\w*')|\S+@\S+|-?\d+\.\d+|"[^"]*"|'[^']*'/g;

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = ENGINE_ERROR_CLASSES.includes(error.errorClass)
      ? error.errorMessage.replace(
          PERSONAL_TEXT_PATTERN,
          (_match, identifier?: string) => identifier ?? REDACTED_TEXT,
        )
      : REDACTED_TEXT;
  }
  const { code, reason } = (event.originalError ?? {}) as { code?: unknown; reason?: unknown };
  if (event.originalError instanceof Error) event.addMetadata('error', { code, reason });
}

const consoleReporter: CrashReporter = { reportError: (error) => console.error(error) };

/** Starts Bugsnag, which also reports uncaught errors. Without `apiKey`, errors only reach the device log. */
export function startCrashReporter(apiKey: string | null): CrashReporter {
  if (!apiKey) return consoleReporter;
  try {
    Bugsnag.start({
      apiKey,
      logger: null,
      // Breadcrumbs hold request URLs, console output and the messages of earlier errors.
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      // Bugsnag attaches a thrown value that is no Error under this key.
      redactedKeys: ['non-error parameter'],
      onError: redactEvent,
    });
  } catch (error) {
    consoleReporter.reportError(error);
    return consoleReporter;
  }
  return {
    reportError(error) {
      try {
        Bugsnag.notify(
          error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`),
        );
      } catch (notifyError) {
        consoleReporter.reportError(notifyError);
      }
    },
  };
}
