import { defineConfig } from '@playwright/test';
import base from '../playwright.config.js';

const SMALL = { viewport: { width: 360, height: 640 }, locale: 'ru-RU' };

export default defineConfig(base, {
  testMatch: '*.tour.js',
  testIgnore: [],
  outputDir: '../../test-results/tour',
  projects: [
    { name: 'en-390x844' },
    { name: 'ru-360x640', use: SMALL },
    { name: 'ru-large-text', use: { ...SMALL, textScale: 2 } },
  ],
});
