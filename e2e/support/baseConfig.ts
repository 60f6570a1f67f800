import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';

import { PREVIEW_URL } from './addresses';
import { findChromium } from './chromium';

export const baseConfig = defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
