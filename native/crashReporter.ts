import {init, type ErrorEvent} from '@sentry/react-native';
import type {CrashReporter} from '../services/crashReporter';

/** Copies the fields known to be impersonal, so that a field new to the SDK is never sent. */
const scrubEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  contexts: {
    device: {model: event.contexts?.device?.model},
    os: {name: event.contexts?.os?.name, version: event.contexts?.os?.version},
  },
  exception: {
    // The message is left out, because it can quote whatever the code was handling.
    values: event.exception?.values?.map(({type, mechanism, stacktrace}) => ({
      type,
      mechanism,
      stacktrace,
    })),
  },
});

/** Without a DSN, the SDK is never initialised. */
export const createCrashReporter = (dsn?: string): CrashReporter => ({
  start: () => {
    if (!dsn) {
      return;
    }
    init({
      dsn,
      beforeSend: scrubEvent,
      sendDefaultPii: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      // The native SDKs send these without calling `beforeSend`, and with an installation id.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  },
});
