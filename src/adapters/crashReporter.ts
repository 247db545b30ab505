import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '@/interfaces/system';

/** Bugsnag attaches a thrown value that is not an `Error` to one of these metadata sections. */
const RAW_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

function redactError(error: Event['errors'][number]): void {
  const message = error.errorMessage;
  error.errorMessage = '[redacted]';
  // The stack parser reads a message line such as "at <path>:1" as a frame.
  error.stacktrace = error.stacktrace.filter(({ file }) => file && !message.includes(file));
}

/** Messages of native errors contain file paths, and a PDF's name contains date and place. */
function redactEvent(event: Event): boolean {
  try {
    event.errors.forEach(redactError);
    RAW_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));
    event.device.id = undefined;
    event.setUser();
    return true;
  } catch {
    // Bugsnag would send the unredacted event if this callback threw.
    return false;
  }
}

export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  try {
    const client = Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError: redactEvent,
    });
    return {
      reportError(error, { receiptId, channel } = {}) {
        client.notify(error as Error, (event) => {
          event.addMetadata('receipt', { receiptId, channel });
        });
      },
    };
  } catch {
    // Bugsnag.start throws on a faulty Android Keystore.
    return DISABLED_REPORTER;
  }
}
