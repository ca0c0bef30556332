import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browserOptions';

/** Set PREVIEW_URL to test a running preview; otherwise an optimized copy is built and served. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const PORT = 8090;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e' },
    { name: 'screenshots', testMatch: '*.capture.ts', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && npx expo serve dev/dist --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
