import { parseCsv, readZip } from '../test/support/export-files';
import { type AppPage, expect, test } from './support/app-page';

async function recordJob(app: AppPage, time: string, drug: string) {
  await app.setClock(time);
  await app.press('Dashboard', 'Start Job', 'Job', 'Timings', /^Activation/, 'Drugs', drug, /^Now/);
  await app.endJob('Stand down');
}

async function selectTwoOfThreeJobs(app: AppPage) {
  await recordJob(app, '10:00:00', 'Fentanyl');
  await recordJob(app, '11:00:00', 'Ketamine');
  await recordJob(app, '12:00:00', 'Morphine');
  await app.press('Jobs', 'Select', /^Stand down, .* 10:00/, /^Stand down, .* 11:00/);
}

test('an archive of two jobs holds two text files and two spreadsheets', async ({ app }) => {
  await selectTwoOfThreeJobs(app);
  await app.press('Export');
  const { fileName, bytes } = await app.pressAndGetSharedFile(/^Archive/);

  const entries = await readZip(bytes);
  expect(fileName).toMatch(/\.zip$/);
  expect([...entries.keys()].map((name) => name.replace(/_[\w-]{36}\./, '.'))).toEqual([
    '2027-01-10_1000.txt',
    '2027-01-10_1000.csv',
    '2027-01-10_1100.txt',
    '2027-01-10_1100.csv',
  ]);
  const [firstText, firstCsv, secondText, secondCsv] = [...entries.values()];
  expect(firstText).toContain('10:00:00 Fentanyl, dose 1');
  expect(secondText).toContain('11:00:00 Ketamine, dose 1');
  expect(parseCsv(firstCsv)).toContainEqual(
    expect.objectContaining({ label: 'Fentanyl', time: '10:00:00' }),
  );
  expect(parseCsv(secondCsv)).toContainEqual(
    expect.objectContaining({ label: 'Ketamine', time: '11:00:00' }),
  );
});

test('two deleted jobs are gone after a restart', async ({ app, page }) => {
  await selectTwoOfThreeJobs(app);
  await app.press('Delete', 'Delete 2 jobs');
  await expect(app.getText('2 jobs deleted')).toBeVisible();

  await page.reload();
  await app.press('Jobs');
  await expect(app.getText('1 completed')).toBeVisible();
  await expect(app.getControl(/^Stand down, /)).toHaveAccessibleName(/12:00/);
});

test('the audit sheet has a row for each job that the audit counts', async ({ app }) => {
  await app.pressDevControls('40 past jobs');
  await app.press('Jobs', 'Audit', /Change period$/, 'All time');
  await expect(app.getText('All time · 35 jobs')).toBeVisible();
  const { bytes } = await app.pressAndGetSharedFile('Export audit sheet');
  expect(parseCsv(bytes).map((row) => row.simulation)).toEqual(Array(35).fill('no'));
});
