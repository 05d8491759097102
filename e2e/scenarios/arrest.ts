import type { ScreenScenario } from './screen-scenario';

export const arrestScenarios: Record<string, ScreenScenario> = {
  async initialEvents(app, capture) {
    await app.setClock('10:09:00');
    await app.press('Start Job', 'Job', 'Arrest');
    await capture('arrest-empty');
    await app.press('CPR start', /^Initial events/, 'Time of arrest: Choose time');
    await app.pickTime('10:00');
    await capture('arrest-initial-time');
    await app.press(/^Save/, 'Arrest witnessed: No', 'Bystander CPR: Yes, no time');
    await capture('arrest-initial-events');
    await app.setClock('10:20:00');
    await app.press('Bystander AED: No', 'Done', 'ROSC');
    await capture('arrest-bounds');
    await app.press(/^No-flow/);
    await capture('arrest-working-unknown');
    await app.press('Close', /^Event log/, /^Edit Bystander CPR/);
    await capture('arrest-initial-event-edit');
  },

  async lateBystanderCpr(app, capture) {
    await app.setClock('10:00:00');
    await app.press('Start Job', 'Job', 'Arrest', /^Initial events/, 'Time of arrest: Now', 'Done');
    await app.setClock('10:02:00');
    await app.press('CPR start');
    await app.setClock('10:05:00');
    await app.press(/^Initial events/, 'Bystander CPR: Yes, now', 'Done');
    await app.getText(/check times$/).scrollIntoViewIfNeeded();
    await capture('arrest-late-bystander-cpr');
  },

  async resuscitation(app, capture) {
    await app.pressDevControls('Running arrest');
    await app.press('Job', 'Arrest');
    await capture('arrest-running');
    await app.press('More drugs');
    await capture('arrest-drugs');
    await app.setClock('10:04:00');
    await app.press('Close', 'ROSC');
    await app.setClock('10:09:00');
    await app.press('Re-arrest');
    await app.setClock('10:50:00');
    await app.press('Rhythm: asystole');
    await app.getControl(/^ROSC/).getByText('46:00').waitFor();
    await capture('arrest-re-arrest');
    await app.press(/^Total time in arrest/);
    await capture('arrest-working');
    await app.press('Close', 'TOR');
    await capture('arrest-tor-confirm');
  },
};
