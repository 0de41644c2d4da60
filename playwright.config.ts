import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/chromium';

const port = Number(process.env.FLOWS_PORT ?? 4173);
/** Set FLOWS_URL to run the flows against `npm run dev` instead of a fresh production export. */
const runningApp = process.env.FLOWS_URL;

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.flow.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: runningApp ?? `http://localhost:${port}`,
    // Wide enough for the 390 × 844 phone frame and the control panel beside it.
    viewport: { width: 860, height: 884 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: runningApp
    ? undefined
    : {
        command: `npm run export:web && npx sirv dev/dist --single --quiet --port ${port}`,
        port,
        timeout: 900_000,
      },
});
