import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  type AccountOptions,
  type ControlClient,
  createControlClient,
  findOneTimeCode,
  ONE_TIME_CODE_PATTERN,
  type TestAccount,
} from '../dev/controlClient';
import { i18n, type Language } from '../src/i18n';
import { AppDriver } from './harness/AppDriver';
import { type CaptureOptions, captureScreen } from './harness/captureScreen';
import { createSession } from './harness/createSession';
import { startTestServer, type TestServer } from './harness/testServer';

export { expect };
export type { AppDriver, TestAccount };

interface TestFixtures {
  /** The phone's language. Set it with `test.use({ language: 'rw' })`. */
  language: Language;
  /** The app's own translations, in `language`. */
  t: TFunction;
  app: AppDriver;
  /** The dev server's control routes. */
  control: ControlClient;
  createAccount(options?: Partial<AccountOptions>): Promise<TestAccount>;
  /** Creates an account and launches the app signed in to it, on Home. */
  startSignedIn(
    options?: Partial<AccountOptions>
  ): Promise<TestAccount & { sessionToken: string }>;
  /** Waits for an SMS to `phone` that matches `pattern`, and returns the newest. */
  readSms(phone: string, pattern?: RegExp): Promise<string>;
  /** Returns the newest one-time code sent to `phone`. */
  readCode(phone: string): Promise<string>;
  /** Sets the fake provider's outcome until the test ends. */
  setProviderOutcome: ControlClient['setProviderOutcome'];
  advanceClock: ControlClient['advanceClock'];
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(language),
  baseURL: ({ server }, provide) => provide(server.url),
  t: ({ language }, provide) => provide(i18n.getFixedT(language)),

  page: async ({ page, server }, provide, testInfo) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    await testInfo.attach('server log', {
      body: Buffer.from(server.takeLog()),
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  app: ({ page }, provide) => provide(new AppDriver(page)),
  control: ({ server }, provide) => provide(createControlClient(server.url)),
  advanceClock: ({ control }, provide) => provide(control.advanceClock),

  createAccount: ({ control, language }, provide) =>
    provide((options) =>
      control.createAccount({ balance: 0, language, ...options })
    ),

  startSignedIn: ({ app, createAccount, readCode, request }, provide) =>
    provide(async (options) => {
      const [account] = await Promise.all([
        createAccount(options),
        app.launch(),
      ]);
      const session = await createSession(request, account, readCode);
      await app.callControl('startSession', session);
      return { ...account, sessionToken: session.sessionToken };
    }),

  readSms: ({ control }, provide) =>
    provide(async (phone, pattern = /./) => {
      let text = '';
      await expect
        .poll(async () => {
          const texts = (await control.listSms(phone)).map((sms) => sms.text);
          text = texts.find((candidate) => pattern.test(candidate)) ?? '';
          return text;
        }, `an SMS to ${phone} that matches ${pattern}`)
        .not.toBe('');
      return text;
    }),

  readCode: ({ readSms }, provide) =>
    provide(async (phone) =>
      findOneTimeCode(await readSms(phone, ONE_TIME_CODE_PATTERN))!
    ),

  setProviderOutcome: async ({ control }, provide) => {
    const { outcome: initialOutcome } = await control.getProvider();
    const accounts = new Set<string | undefined>();
    await provide((outcome, account) => {
      accounts.add(account);
      return control.setProviderOutcome(outcome, account);
    });
    for (const account of accounts) {
      await control.setProviderOutcome(initialOutcome, account);
    }
  },

  captureScreen: ({ language, page }, provide) =>
    provide((name, options) => captureScreen(page, name, language, options)),
});
