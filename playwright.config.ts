import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import type { ScreenStateOptions } from './e2e/support/defineScreenState';

const EXPORT_PORT = 8082;
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;
/** The address of a running `npm run dev`. Without it, the tests build and serve an export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig<ScreenStateOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from every simulated device zone, which exposes any use of the local Date getters.
    timezoneId: 'Pacific/Marquesas',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.screenshots.ts', use: { stateAction: 'scan' } },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      use: { stateAction: 'capture', deviceScaleFactor: 2 },
    },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: '*.bench.ts',
      timeout: 1_200_000,
      use: { actionTimeout: 30_000 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && node e2e/support/servePreview.js ${EXPORT_PORT}`,
        url: EXPORT_URL,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        timeout: 600_000,
      },
});
