import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';

import { createFormat1Records } from '../../test/support/format-1-jobs';
import { expect } from '../support/app-page';
import { pauseStorageReads, readStoredValue, relaunchWithValues } from '../support/storage-faults';
import type { ScreenScenario } from './screen-scenario';

export const storageScenarios: Record<string, ScreenScenario> = {
  async writeFailure(app, capture) {
    await app.pressDevControls('Running trauma job', 'Fail writes');
    await app.press('Mark');
    await capture('storage-write-failed');
  },

  async damagedEntry(app, capture) {
    await app.pressDevControls('Damaged job', 'Running trauma job');
    const rawValue = await readStoredValue(app.page, ACTIVE_STATE_KEY);
    await relaunchWithValues(app.page, {
      [ACTIVE_STATE_KEY]: rawValue.replace('"kind":"event"', '"kind":"ev3nt"'),
    });
    await expect(app.getText('Part of a job is missing')).toBeVisible();
    await capture('storage-damaged-entry');
    await app.press('Jobs', /^2 saved records/);
    await capture('storage-problems');
    await app.getControl('Delete').first().click();
    await capture('storage-delete');
  },

  async migration(app, capture) {
    await relaunchWithValues(app.page, createFormat1Records(600));
    await expect(app.getText(/^[1-9]\d* of 600 jobs/)).toBeVisible();
    const resumeReads = await pauseStorageReads(app.page);
    await capture('storage-migration');
    await app.press('Jobs');
    await capture('storage-migration-jobs');
    await app.pressDevControls('Fail writes');
    await resumeReads();
    await expect(app.getText('Job history not updated')).toBeVisible();
    await capture('storage-migration-failed');
  },
};
