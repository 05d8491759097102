import { type AppPage, expect, test } from './support/app-page';
import { pickBackupFile, readRecoveryKey } from './support/backup-steps';

async function exportArchive(app: AppPage) {
  await app.press('Jobs', 'Select', 'Select all', 'Export');
  const { bytes } = await app.pressAndGetSharedFile(/^Archive/);
  await app.press('Done');
  return bytes;
}

test('backup, erase and restore gives a byte-identical archive', async ({ app }) => {
  await app.setClock('10:00:00');
  await app.pressDevControls('40 past jobs');
  const expected = await exportArchive(app);

  await app.press('Settings', /^Backup and import/, 'Back up now');
  const key = await readRecoveryKey(app);
  await app.press('I have written it down');
  await app.getField('Recovery key').fill(key);
  const backup = await app.pressAndGetSharedFile('Continue');
  await app.press('Yes, I did');
  await expect(app.getText(/^Last full backup/)).toBeVisible();

  await app.pressDevControls('Erase everything');
  await app.press('Settings', /^Backup and import/);
  await pickBackupFile(app, backup.bytes);
  await app.getField('Recovery key').fill(key.toLowerCase());
  await app.press('Continue', 'Import 40 jobs');
  await expect(app.getText('40 jobs imported')).toBeVisible();
  await app.press('Back');

  expect((await exportArchive(app)).equals(expected)).toBe(true);
});
