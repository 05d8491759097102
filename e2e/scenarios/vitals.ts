import { getKeyLabels, isTwoStepForm } from '../support/vitals-entry';
import type { ScreenScenario } from './screen-scenario';
import { timelineScenarios } from './timeline';

export const vitalsScenarios: Record<string, ScreenScenario> = {
  ...timelineScenarios,

  async form(app, capture) {
    await app.press('Start Job', 'Job', /^On scene/, 'Vitals');
    await capture('vitals-empty');
    await app.press('New vitals');
    await capture('vitals-form-empty');
    await app.press(...getKeyLabels('22 95 310'));
    await capture('vitals-form-out-of-range');
    await app.press(/^Pulse, 310/, ...getKeyLabels('115 105 68 '), 'Close form');
    await capture('vitals-draft');
    await app.press(/^Continue vitals/, 'Discard');
    await capture('vitals-discard');
    await app.press('Cancel', ...getKeyLabels('38.5 15 '));
    await capture('vitals-form-gcs-error');
    await app.press(...getKeyLabels('1T1 4.5 5.4 '), 'Unrecordable', ...getKeyLabels(' 3 6'));
    await app.press('Left pupil reactive', 'Right pupil fixed');
    await capture('vitals-form-pupils');
    if (await isTwoStepForm(app)) await app.press('Oxygen, ACVPU');
    await app.press('Air', 'A, alert');
    await capture('vitals-form-complete');
    await app.setClock('10:09:00');
    await app.press('Save');
    await capture('vitals-confirm-time');
    await app.press('Just now');
    await capture('vitals-one-snapshot');
    await app.press(/^Vitals at/);
    await capture('vitals-points');
  },

  async snapshots(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', 'Vitals');
    await capture('vitals-snapshots');
    await app.press('Trends');
    await capture('vitals-trends');
    await app.press('New vitals', ...getKeyLabels('18 '), 'Unrecordable');
    if (await isTwoStepForm(app)) await app.press('Oxygen, ACVPU');
    await app.press('SpO₂ Scale 2', 'Save');
    await capture('vitals-incomplete');
    await app.press(/^Vitals at .*Unrecordable/, 'Include in handover', 'Edit vitals');
    await capture('vitals-form-edit');
    if (await isTwoStepForm(app)) await app.press('Oxygen, ACVPU');
    await app.press('Under 16 or pregnant');
    await capture('vitals-form-not-applicable');
    await app.press('Save');
    await capture('vitals-not-applicable');
  },

  async simulation(app, capture) {
    await app.press(/^Simulation/, /^Start/, 'Job', 'Vitals');
    for (const [index, keys] of [
      '28 91 132 84 50',
      '24 94 128 90 54',
      '16 97 124 92 58',
      '16 99 112 104 64',
      '16 100 104 112 70',
    ].entries()) {
      await app.setClock(`10:0${index + 1}:00`);
      await app.press('New vitals', ...getKeyLabels(keys));
      if (index === 0) await capture('vitals-form-simulation');
      if (await isTwoStepForm(app)) await app.press('Oxygen, ACVPU');
      await app.press('Oxygen', 'U, unresponsive', 'Save');
    }
    await capture('vitals-five-sets');
  },

  async notes(app, capture) {
    await app.press('Start Job', 'Job', 'Notes');
    await capture('notes-empty');
    await app.getField('Age, sex and weight').fill('About 40, male, 80 kg');
    await app.getField('Time of incident').fill('About 09:50');
    await capture('notes-typing');
    await app.getField('Time of incident').fill('x'.repeat(10_250));
    await capture('notes-too-long');
  },
};
