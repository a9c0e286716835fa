import {
  captureException,
  init,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from '@sentry/react-native';
import type { CrashReporter } from '../PlatformServices';

// Sentry's parser can take a line of a multi-line message, such as "at 12 High Street", for a frame.
const CODE_FILE_PATTERN =
  /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$|^\w+\.(java|kt)$/;

function redactFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(frame => CODE_FILE_PATTERN.test(frame.filename ?? ''))
    .map(frame => ({ ...frame, vars: undefined }));
}

/** Drops the message, since one that names a value can hold a customer's name or address. */
function redactException({
  type,
  stacktrace,
  mechanism,
}: Exception): Exception {
  return {
    type,
    stacktrace: { frames: redactFrames(stacktrace?.frames) },
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
  };
}

/** Copies an allowlist, so a field that a later SDK version adds is not sent. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Starts Sentry for errors and crashes only. Without `dsn` nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      attachScreenshot: false,
      attachViewHierarchy: false,
      // `beforeSend` does not apply to native crashes, so `startCrashReporting` in android/ and
      // ios/ starts the native SDK with its own filter. Starting it again would remove that filter.
      autoInitializeNativeSdk: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      sendDefaultPii: false,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error) {
      if (__DEV__) {
        // eslint-disable-next-line no-console -- Shows the error in LogBox.
        console.error(error);
      }
      captureException(error);
    },
  };
}
