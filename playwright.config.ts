import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

// `npm run dev` uses 8193. PREVIEW_URL names a server that is already running.
const port = process.env.PREVIEW_PORT ?? '8194';
const baseURL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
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
    {name: 'screenshots', testDir: 'dev/screenshots'},
  ],
  globalSetup: './dev/driver/buildBundle.ts',
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {command: `npm run dev -- --port ${port}`, url: baseURL},
});
