import { DAMAGED_ENTRIES_KEY, getQuarantineKey } from '@/lib/storage/keys';

import { relaunchWithValues } from '../support/storage-faults';
import type { ScreenScenario } from './screen-scenario';

export const jobScenarios: Record<string, ScreenScenario> = {
  async start(app, capture) {
    await capture('dashboard-idle');
    await app.press('Job');
    await capture('job-none');
    await app.press(/^Simulation/, 'Start Job');
    await capture('dashboard-simulation');
    await app.press('Job');
    await capture('timings-empty');
    await app.press(/^On scene/);
    await app.page.clock.fastForward('03:00');
    await app.press(/^Activation/);
    await capture('timings-order-warning');
    await app.press('End job');
    await capture('end-job');
    await app.press('Hospital handover');
    await capture('end-job-confirm');
  },

  async entry(app, capture) {
    await app.pressDevControls('Running trauma job');
    await capture('dashboard-active');
    await app.press('Job');
    await capture('timings');
    await app.press(/^On scene/);
    await capture('phase-sheet');
  },

  async corrections(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Mark', /^Event log/);
    await capture('event-log');
    await app.press(/^Edit Fentanyl, dose 1/);
    await capture('edit-event');
    await app.press('Change what it was');
    await capture('event-type');
    await app.press('Back', 'Remove', 'Back', 'Job', 'Report');
    await capture('report');
    await app.press('Handover');
    await capture('handover');
    await app.press('Back');
    await app.endJob('Hospital handover');
    await app.press('Correct');
    await capture('completed-job');
    await app.press('Job end');
    await capture('job-end-sheet');
    await app.press('Close', 'Back', 'Back');
    await capture('dashboard-last-job');
  },

  async lastAction(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', /^Activation/, '10 min, earlier', /^Save/);
    await capture('bar-changed');
    await app.press('Undo');
    await capture('bar-undone');
    await app.press('Arrest', /^Shock/);
    await capture('bar-shock');
    await app.press(/^Adrenaline/);
    await capture('bar-adrenaline');
  },

  async outcomes(app, capture) {
    await app.press('Start Job', 'Next phase, Activation', 'Job', /^At patient/, 'End job');
    await app.press(/^Job details/);
    await app.getField('Reference').fill('Scenario 2, team B');
    await capture('job-details');
    await app.press('Save', 'End job', 'Not conveyed', 'Refused');
    await capture('end-not-conveyed');
    await app.press('Cancel', 'End job', 'Life extinct', 'Choose time', '5 min, earlier', /^Use/);
    await capture('end-life-extinct');
    await app.press('End job', 'Job');
    await capture('job-none-resume');
    await app.press(/Resume$/);
    await capture('resume-job');
    await app.press('Resume job');
    await capture('job-resumed');
    await app.press('Settings', /^Call sign/);
    await capture('call-sign');
  },

  async eraseText(app, capture) {
    await app.press('Start Job', 'Mark', /^Event log/);
    for (const label of ['Jo Bloggs fitting', 'Seizure']) {
      await app.press(/^Edit Marker/);
      await app.getField('Label').fill(label);
      await app.press('Save changes');
    }
    await capture('event-log-corrections');
    await app.getControl('Erase text').first().click();
    await capture('erase-text');
    await relaunchWithValues(app.page, {
      [getQuarantineKey(DAMAGED_ENTRIES_KEY, 'id')]: '"detail":"Jo Bloggs fitting"',
    });
    await app.press(/^Event log/);
    await app.getControl('Erase text').first().click();
    await capture('erase-text-unreadable');
  },

  async longLabels(app, capture) {
    await app.pressDevControls('Long labels', 'Running trauma job');
    await app.press('Job', 'Drugs', /^Prothrombin/);
    await app.getField('Dose (optional)').fill('2500');
    await capture('long-label-sheet');
    await app.press(/^Now/);
    await capture('long-label-drugs');
    await app.press('Dashboard');
    await capture('long-label-dashboard');
  },
};
