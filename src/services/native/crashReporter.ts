import type { CrashReporter } from '../types';
import type { SentrySettings } from './sentry';

/** Without `dsn`, nothing is reported and the SDK is never evaluated. */
export function createCrashReporter(settings: SentrySettings): CrashReporter {
  if (!settings.dsn) {
    return { reportError: () => undefined };
  }
  const reporter = import('./sentry').then((sentry) =>
    sentry.startSentry(settings)
  );
  return {
    reportError(error) {
      reporter.then(({ reportError }) => reportError(error));
    },
  };
}
