import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, SMTP_PORT } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${API_PORT}`,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npm run dev:server -- --host 127.0.0.1 --port ${API_PORT} --smtp-port ${SMTP_PORT} --temporary-database`,
      url: `${API_URL}/openapi.json`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: `serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} apps/mobile/dev/dist`,
      env: { NO_UPDATE_CHECK: '1' },
      port: APP_PORT,
      reuseExistingServer: process.env.E2E_APP_PORT !== undefined,
    },
  ],
});
