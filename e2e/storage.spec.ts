import fixture from '../test/fixtures/storage-format-1.json';
import { expect, test } from './support/app-page';
import { relaunchWithInterruptedDatabase, relaunchWithValues } from './support/storage-faults';

test('the jobs of format 1 move to the database, and are listed after another launch', async ({
  app,
}) => {
  const values = Object.entries(fixture.phone).map(([key, value]) => [key, JSON.stringify(value)]);
  await relaunchWithValues(app.page, Object.fromEntries(values));
  await app.press('Jobs');
  await expect(app.getControl(/35:00/)).toBeVisible();
  await app.page.reload();
  await app.press('Jobs');
  await expect(app.getControl(/35:00/)).toBeVisible();
});

test('the preview stores a job after a reload that interrupted the creation of its database', async ({
  app,
}) => {
  await relaunchWithInterruptedDatabase(app.page);
  await app.press('Start Job');
  await app.endJob('Stand down');
  await app.press('Jobs');
  await expect(app.getControl(/^Stand down, /)).toBeVisible();
});
