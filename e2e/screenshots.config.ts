import { defineConfig } from '@playwright/test';

import { browserConfig } from './support/browser-config';
import { type DeviceOptions, VIEWPORTS } from './support/devices';

export default defineConfig<DeviceOptions>({
  ...browserConfig,
  testMatch: 'screenshots.ts',
  fullyParallel: true,
  projects: [
    ...Object.values(VIEWPORTS).flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${viewport.width}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: '360-buttons', use: { viewport: VIEWPORTS.smallPhone, navigationBar: 'buttons' } },
    { name: '360-medium-text', use: { viewport: VIEWPORTS.smallPhone, fontScale: 1.3 } },
    { name: '360-large-text', use: { viewport: VIEWPORTS.smallPhone, fontScale: 2 } },
  ],
});
