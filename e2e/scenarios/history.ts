import { expect } from '@playwright/test';

import { pickBackupFile, readRecoveryKey } from '../support/backup-steps';
import type { ScreenScenario } from './screen-scenario';

export const historyScenarios: Record<string, ScreenScenario> = {
  async search(app, capture) {
    await app.pressDevControls('40 past jobs', 'Four teams’ simulations');
    await app.press('Jobs', 'Month');
    await capture('jobs-month');
    await app.press(/^January 2027/);
    await app.getField('Search drugs, events and notes').fill('team');
    await expect(app.getText(/^4 found/)).toBeVisible();
    await capture('jobs-search');
    await app.press('Select', 'Select all', 'Compare');
    await expect(app.getText('Time from')).toBeVisible();
    await capture('compare-four');
    await app.press('Back', /Team D/, 'Compare');
    await expect(app.getText(/^3 simulations/)).toBeVisible();
    await capture('compare-three');
  },

  async backup(app, capture) {
    await app.pressDevControls('40 past jobs');
    await app.press(/^Backup,/);
    await capture('backup');
    await app.press('Back up now');
    const key = await readRecoveryKey(app);
    await capture('backup-key');
    await app.press('I have written it down');
    await app.getField('Recovery key').fill(key.slice(0, -1));
    await app.press('Continue');
    await capture('backup-key-invalid');
    await app.getField('Recovery key').fill(key);
    const { bytes } = await app.pressAndGetSharedFile('Continue');
    await capture('backup-sent-question');
    await app.press('Yes, I did');
    await pickBackupFile(app, bytes);
    await app.press(/^Restore settings too/);
    await capture('import-preview');
  },

  async retentionAndLock(app, capture) {
    await app.pressDevControls('40 past jobs');
    await app.press('Settings', /^Retention/, '7 days');
    await capture('retention');
    if (await app.getControl('Back').isVisible()) await app.press('Back');
    await app.press('Dashboard', /^Retention,/);
    await capture('retention-expired-jobs');
    app.page.once('dialog', (dialog) => void dialog.accept());
    await app.press('Back', 'Start Job');
    await app.endJob('Stand down');
    await app.press('Settings', /^App lock/);
    await expect(app.getControl(/^App lock/)).toBeChecked();
    await app.page.reload();
    await expect(app.getControl(/^Locked/)).toBeVisible();
    await capture('dashboard-locked');
    await app.press('Jobs');
    await capture('jobs-locked');
  },
};
