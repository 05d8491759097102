import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { browserConfig } from './e2e/support/browser-config';

export default defineConfig({
  ...browserConfig,
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // The audit takes several times as long as everything else, so it has its own command.
  projects: [
    { name: 'flows', testIgnore: 'screen-audit.spec.ts' },
    { name: 'screens', testMatch: 'screen-audit.spec.ts' },
  ],
  fullyParallel: true,
  // A test waits for frames and timers for about a third of its time.
  workers: Math.ceil(availableParallelism() * 1.5),
  retries: process.env.CI ? 1 : 0,
});
