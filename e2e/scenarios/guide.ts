import type { ScreenScenario } from './screen-scenario';

export const guideScenarios: Record<string, ScreenScenario> = {
  async search(app, capture) {
    await app.press('Settings', /^Guide/);
    await capture('guide');
    await app.press(/^Phases and timings/);
    await capture('guide-section');
    await app.getField('Search the guide').fill('down time');
    await capture('guide-search');
    await app.getField('Search the guide').fill('helicopter');
    await capture('guide-no-match');
  },
};
