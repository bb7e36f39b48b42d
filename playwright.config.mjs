import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mjs';

const PORT = 8471;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'America/Lima',
    actionTimeout: 15_000,
    // A worker would answer the requests that some tests make fail.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dist --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
