import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*screenshots.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  fullyParallel: true,
  timeout: 600_000,
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        use: { locale, colorScheme, viewport },
      })),
    ),
  ),
});
