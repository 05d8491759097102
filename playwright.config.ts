import { defineConfig } from '@playwright/test';

import { browserConfig } from './e2e/support/browser-config';

export default defineConfig({
  ...browserConfig,
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
});
