import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/environment.js';

export default defineConfig({
  // The tests share one stack, with one clock, and each begins by emptying it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: 'var/playwright',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.DOORSILL_BROWSER,
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.js' },
    { name: 'screens', testDir: 'test/screens', testMatch: '*.screens.js', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 1_800_000 },
  ],
});
