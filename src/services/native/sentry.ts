import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  type ErrorEvent,
  type Exception,
  init,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';
import { Platform } from 'react-native';
import type { CrashReporter } from '../types';

export type SentrySettings = Pick<
  ReactNativeOptions,
  'dsn' | 'release' | 'dist' | 'transport'
>;

/** Omits `value`, the message: it can quote a response or typed text. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      frames: stacktrace?.frames
        // The stack parser can mistake a line of the message for a frame.
        ?.filter((frame) => frame.colno !== undefined)
        .map((frame) => ({
          filename: frame.filename?.split('?')[0],
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
    },
  };
}

/** An allow-list, so that a field that a later SDK version adds is not sent. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Also reports uncaught errors and unhandled promise rejections. */
export function startSentry(settings: SentrySettings): CrashReporter {
  init({
    ...settings,
    // The native SDKs send their events without calling beforeSend, with touch
    // and network breadcrumbs and an installation ID, and queue them on disk.
    // Without them, an event is sent by fetch, and dropped if that fails.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: [
      // Hermes tracks rejections itself, and needs no Promise polyfill.
      reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      createReactNativeRewriteFrames(),
      dedupeIntegration(),
    ],
    beforeSend(event, hint) {
      hint.attachments = [];
      return scrubEvent(event);
    },
  });
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
