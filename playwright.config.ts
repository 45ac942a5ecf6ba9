import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/driver/findChromium';

// `npm run dev` uses 8193. PREVIEW_URL names a server that is already running.
const port = process.env.PREVIEW_PORT ?? '8194';
const baseURL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  // The default is 1 on two cores, although a test spends much of its time waiting for frames.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 10_000},
  use: {
    baseURL,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
  globalSetup: './dev/driver/buildBundle.ts',
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {command: `npm run dev -- --port ${port}`, url: baseURL},
});
