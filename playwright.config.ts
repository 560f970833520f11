import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_OPTIONS, PREVIEW_PORT } from './e2e/browser-options';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE_OPTIONS, launchOptions: CHROMIUM_OPTIONS },
  webServer: { command: `expo serve dev/dist --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
