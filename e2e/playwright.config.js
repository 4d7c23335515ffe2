import { defineConfig } from '@playwright/test';

// Generous, since a busy machine must only make the tests slower.
const PATIENCE_MS = 30_000;

export default defineConfig({
  testMatch: '*.spec.js',
  testIgnore: 'tour/**',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 6 * PATIENCE_MS,
  expect: { timeout: PATIENCE_MS },
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      // With no graphics card, WebGL is drawn in software.
      args: ['--enable-unsafe-swiftshader'],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
  },
});
