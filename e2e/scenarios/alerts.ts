import type { ScreenScenario } from './screen-scenario';

export const alertsScenarios: Record<string, ScreenScenario> = {
  async permission(app, capture) {
    await app.pressDevControls('Notifications denied');
    await capture('alert-row-denied');
    await app.pressDevControls('Notifications not asked');
    await app.press(/^On-scene alert/);
    await capture('alert-not-asked');
    await app.press('Allow notifications');
    await capture('alert-allowed');
    await app.pressDevControls('Notifications denied');
    await capture('alert-denied');
    await app.pressDevControls('Notifications muted');
    await capture('alert-muted');
    await app.pressDevControls('Exact alarms off');
    await capture('alert-exact-alarms-off');
  },

  async interval(app, capture) {
    await app.press(/^On-scene alert/, 'Off');
    await capture('alert-off');
    await app.press(/^Other interval/);
    await app.getField('Minutes between alerts').fill('3');
    await app.press('Save');
    await capture('alert-interval-error');
    await app.getField('Minutes between alerts').fill('45');
    await app.press('Save');
    await capture('alert-other-interval');
  },

  async deferredPermission(app, capture) {
    await app.press('Start Job', 'Settings', /^On-scene alert/);
    await capture('alert-not-asked-during-job');
  },

  async job(app, capture) {
    await app.setClock('10:00:00');
    await app.press('Start Job', 'Job', /^On scene/, 'Dashboard');
    await app.setClock('10:09:08');
    await app.getText('Next alert in 0:52').waitFor();
    await capture('alert-countdown');
    await app.page.clock.setSystemTime('2027-01-10T10:10:00Z');
    await app.getText('10 minutes on scene').waitFor();
    await capture('alert-cue');
  },
};
