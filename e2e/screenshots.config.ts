import { defineConfig } from '@playwright/test';

import { browserConfig } from './support/browser-config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

export default defineConfig<{ fontScale: number }>({
  ...browserConfig,
  testMatch: 'screenshots.ts',
  fullyParallel: true,
  projects: [
    ...VIEWPORTS.flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${viewport.width}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: '360-large-text', use: { viewport: VIEWPORTS[0], fontScale: 2 } },
  ],
});
