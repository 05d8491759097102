import { expect } from '@playwright/test';

import type { ScreenScenario } from './screen-scenario';

export const guideScenarios: Record<string, ScreenScenario> = {
  async search(app, capture) {
    await app.press('Settings', /^Guide/);
    await capture('guide');
    await app.press(/^Phases and timings/);
    await capture('guide-section');
    await app.press(/^Phases and timings/);
    await app.page.mouse.wheel(0, 5000);
    await app.press(/^What not to record/);
    await expect(app.getText('No names or other identifiers')).toBeInViewport();
    await app.getField('Search the guide').fill('down time');
    await capture('guide-search');
    await app.getField('Search the guide').fill('helicopter');
    await capture('guide-no-match');
  },
};
