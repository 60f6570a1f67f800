import { defineConfig } from '@playwright/test';

import { baseConfig } from '@/e2e/support/baseConfig';

import { SCREENSHOT_SETTINGS } from './settings';

const { languages, widths, fontScale } = SCREENSHOT_SETTINGS;
const fontScaleSuffix = fontScale === 1 ? '' : `-x${fontScale}`;

export default defineConfig(baseConfig, {
  testMatch: '*.scenes.ts',
  globalSetup: './globalSetup.ts',
  projects: languages.flatMap((language) =>
    widths.map((width) => ({
      name: `${language}-${width}${fontScaleSuffix}`,
      use: { locale: language, viewport: { width, height: 780 } },
    })),
  ),
});
