import { getKeyLabels, isTwoStepForm } from '../support/vitals-entry';
import type { ScreenScenario } from './screen-scenario';

export const timelineScenarios: Record<string, ScreenScenario> = {
  async sparseTimeline(app, capture) {
    await app.press('Start Job', 'Job', 'Report', 'Timeline');
    await capture('timeline-empty');
    await app.press('Back', /^On scene/, 'Report', 'Timeline');
    await capture('timeline-one-entry');
    await app.press('Chart');
    await capture('timeline-phases-only');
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

  async tourniquetTimeline(app, capture) {
    await app.press(
      /^Simulation/,
      'Start Job',
      'Job',
      /^On scene/,
      'Interventions',
      /^Circulation/,
    );
    await app.press(/^Tourniquet on/, /^Now/, 'Vitals');
    for (const [time, keys] of [
      ['10:04:00', '28 88 132 84 50'],
      ['10:14:00', '16 97 118 98 60   4.4'],
    ]) {
      await app.setClock(time);
      await app.press('New vitals', ...getKeyLabels(keys));
      if (await isTwoStepForm(app)) await app.press('Oxygen, ACVPU');
      await app.press('Save');
    }
    await app.setClock('10:20:00');
    await app.press('Report', 'Timeline');
    await capture('timeline-simulation');
  },

  async denseTimeline(app, capture) {
    await app.pressDevControls('Job with 500 events');
    await app.press('Job', 'Report', 'Timeline');
    await capture('timeline-dense');
    await app.press('Zoom in', 'Zoom in', 'Earlier');
    await capture('timeline-zoomed');
  },
};
