import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/browser.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // A worker would hide requests from `page.route`. The offline tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
});
