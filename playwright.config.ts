import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_OPTIONS, PREVIEW_PORT } from './e2e/browser-options';

export default defineConfig({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE_OPTIONS, launchOptions: CHROMIUM_OPTIONS },
  webServer: { command: `expo serve dev/dist --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**', fullyParallel: true },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true, timeout: 180_000 },
    { name: 'bench', testDir: 'bench', timeout: 0 },
  ],
});
