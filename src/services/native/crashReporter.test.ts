import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { TEST_SESSION_TOKEN, testUser } from '../../../dev/testing/fixtures';
import { createCrashReporter } from './crashReporter';

// The SDK starts intervals when it is imported.
jest.useFakeTimers();

// The bundles omit these too: see `includeWebReplay` in metro.config.js.
jest.mock('@sentry/replay', () => ({}));
jest.mock('@sentry/replay-canvas', () => ({}));

const PERSONAL_VALUES = [
  testUser.fullName,
  testUser.phone,
  TEST_SESSION_TOKEN,
  'pin=24680',
  '1199080012345678',
];
const PERSONAL_TEXT = PERSONAL_VALUES.join('\n');

/** Starts the real SDK, with a transport that records its envelopes. */
async function startReporter(sendResult = async () => ({})) {
  const send = jest.fn((_envelope: unknown) => sendResult());
  const transport = jest.fn(() => ({ send, flush: async () => true }));
  const reporter = createCrashReporter({
    dsn: 'http://key@127.0.0.1/1',
    release: 'rw.agaseke.wallet@1.0+1',
    transport,
  });
  await waitFor(() => expect(transport).toHaveBeenCalled());

  async function captureError(error: unknown) {
    send.mockClear();
    reporter.reportError(error);
    await waitFor(() => expect(send).toHaveBeenCalled());
    return JSON.stringify(send.mock.calls);
  }
  return { captureError, send };
}

test('without a DSN, the SDK is not started', async () => {
  const transport = jest.fn();

  createCrashReporter({ dsn: '', transport }).reportError(new Error('failed'));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(Sentry.getClient()).toBeUndefined();
});

test('an event names the release, the error type and the failing function', async () => {
  const { captureError } = await startReporter();
  function createFailure() {
    return new RangeError('amount is negative');
  }

  const sentText = await captureError(createFailure());

  expect(sentText).toContain('"release":"rw.agaseke.wallet@1.0+1"');
  expect(sentText).toContain('"type":"RangeError"');
  expect(sentText).toContain('"function":"createFailure"');
});

test.each([
  ['an Error', new Error(PERSONAL_TEXT, { cause: new Error(PERSONAL_TEXT) })],
  ['a rejected response', { status: 500, data: testUser, url: PERSONAL_TEXT }],
  ['a string', PERSONAL_TEXT],
])('the event for %s holds no personal data', async (_kind, error) => {
  const { captureError } = await startReporter();
  Sentry.setUser({ username: testUser.fullName });
  Sentry.setTag('phone', testUser.phone);
  Sentry.setExtra('body', PERSONAL_TEXT);
  Sentry.setContext('device', { name: `${testUser.fullName}’s phone` });
  Sentry.addBreadcrumb({ category: 'touch', message: PERSONAL_TEXT });
  Sentry.getCurrentScope().addAttachment({
    filename: 'screenshot.png',
    data: PERSONAL_TEXT,
  });

  const sentText = await captureError(error);

  expect(PERSONAL_VALUES.filter((value) => sentText.includes(value))).toEqual(
    []
  );
});

test('the native SDK, which bypasses beforeSend, stays off', async () => {
  await startReporter();

  expect(Sentry.getClient()?.getOptions()).toMatchObject({
    enableNative: false,
  });
});

test('an event is dropped when Sentry is unreachable', async () => {
  const { captureError, send } = await startReporter(() =>
    Promise.reject(new TypeError('Network request failed'))
  );

  await captureError(new Error('failed'));
  await jest.advanceTimersByTimeAsync(600_000);

  expect(send).toHaveBeenCalledTimes(1);
});
