import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

// The headless shell is first because it needs much less CPU.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const port = Number(process.env.PREVIEW_PORT ?? 4173);

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Serves the preview build in dev/dist, and opens it at phone size in the system's Chromium. */
export const browserConfig = {
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`,
    cwd: path.join(__dirname, '../..'),
    url: `http://127.0.0.1:${port}`,
  },
} satisfies PlaywrightTestConfig;
