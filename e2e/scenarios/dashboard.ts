import type { ScreenScenario } from './screen-scenario';

export const dashboardScenarios: Record<string, ScreenScenario> = {
  async runningClocks(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', /^999 call/);
    await app.pickTime('09:21');
    await app.press(/^Save/, 'Interventions', /^Circulation/, /^Tourniquet on/, /^Now/, 'Timings');
    await capture('timings-call');
    await app.press('Dashboard');
    await capture('dashboard-clocks');
    await app.press('Job', 'Arrest', 'CPR start', 'Dashboard');
    await capture('dashboard-four-clocks');
    await app.press('Next phase, Leaving scene', 'Job');
    await app.page.clock.fastForward('01:10:00');
    await capture('job-left-scene');
  },

  async cardiacArrest(app, capture) {
    await app.press(/^Simulation/, /^Cardiac arrest/, 'Shock');
    await capture('arrest-first-shock');
    await app.press('Dashboard');
    await capture('dashboard-arrest-simulation');
  },

  async clockChange(app, capture) {
    await app.press('Start Job', 'Next phase, Activation', 'Job', /^On scene/);
    await app.setClock('10:08:00');
    await app.press('Mark');
    await app.setClock('10:03:00');
    await app.press('Dashboard');
    await app.getControl(/^The clock was changed/).waitFor();
    await capture('dashboard-clock-change');
    await app.press(/^The clock was changed/);
    await capture('clock-change-confirm');
  },

  async completedJob(app, capture) {
    await app.pressDevControls('Running arrest');
    await app.press('Job', 'Arrest', 'ROSC');
    await app.endJob('Hospital handover');
    await app.press('Correct');
    await capture('timings-completed');
    await app.press('Arrest');
    await capture('arrest-completed');
  },
};
