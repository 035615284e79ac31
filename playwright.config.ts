import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/harness/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/harness/build.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker runs a browser and a server.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    // On a busy machine, a sliding sheet moves between a click's press and release.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    // Not Kigali's zone, so that a time formatted in the phone's zone fails.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    {
      name: 'tests',
      testMatch: '**/*.spec.ts',
      testIgnore: '**/e2e/screenshots/**',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      timeout: 600_000,
    },
  ],
});
