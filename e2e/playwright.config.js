import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

const REFERENCE_SPECS = '**/*.reference.spec.ts';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'app', testMatch: '**/*.spec.ts', testIgnore: REFERENCE_SPECS },
    { name: 'reference', testMatch: REFERENCE_SPECS },
  ],
});
