import type { ScreenScenario } from './screen-scenario';

export const reportScenarios: Record<string, ScreenScenario> = {
  async trauma(app, capture) {
    await app.pressDevControls('Major trauma in transit');
    await app.press('Job', 'Report');
    await capture('report-trauma');
    await app.press('Handover', 'ETA');
    await capture('handover-eta');
    await app.press('15 min');
    await capture('handover-trauma');
    await app.getByTestId('handover-other-observations').scrollIntoViewIfNeeded();
    await capture('handover-other-observations');
    await app.press('Back');
    await app.endJob('Hospital handover');
    await capture('handover-completed');
  },

  async arrest(app, capture) {
    await app.pressDevControls('ROSC in transit');
    await app.press('Job', 'Report', 'Handover');
    await capture('handover-arrest');
  },

  async simulation(app, capture) {
    await app.press(/^Simulation/, 'Start Job', 'Job', 'Report');
    await capture('report-empty-simulation');
    await app.press('Handover');
    await capture('handover-empty-simulation');
  },

  async dense(app, capture) {
    await app.pressDevControls('Job with 500 events');
    await app.press('Job', 'Report', 'Handover');
    await capture('handover-dense');
  },

  async notSaved(app, capture) {
    await app.press('Start Job');
    await app.pressDevControls('Fail writes');
    await app.press('Job', 'Mark', 'Report', 'Handover');
    await capture('handover-not-saved');
  },
};
