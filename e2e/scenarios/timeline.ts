import type { ScreenScenario } from './screen-scenario';

export const timelineScenarios: Record<string, ScreenScenario> = {
  async sparseTimeline(app, capture) {
    await app.press('Start Job', 'Job', 'Report', 'Timeline');
    await capture('timeline-empty');
    await app.press('Back', /^On scene/, 'Report', 'Timeline');
    await capture('timeline-one-entry');
  },

  async traumaTimeline(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', 'Mark', 'Drugs', /^Morphine/, 'No time', 'Report', 'Timeline');
    await capture('timeline');
    await app.getText('No time: Morphine').scrollIntoViewIfNeeded();
    await capture('timeline-no-time');
    await app.press('List', 'T+ from arrest');
    await capture('timeline-origin-missing');
    await app.press('T+ from on scene');
    await capture('timeline-list');
  },

  async arrestTimeline(app, capture) {
    await app.pressDevControls('Running arrest');
    await app.press('Job', 'Report', 'Timeline');
    await capture('timeline-arrest');
  },

  async denseTimeline(app, capture) {
    await app.pressDevControls('Job with 500 events');
    await app.press('Job', 'Report', 'Timeline');
    await capture('timeline-dense');
    await app.press('Zoom in', 'Zoom in', 'Earlier');
    await capture('timeline-zoomed');
  },
};
