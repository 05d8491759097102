import { type AppPage, expect, test } from './support/app-page';

async function logDrugNow(app: AppPage, name: RegExp, time: string) {
  await app.setClock(time);
  await app.press(name, /^Now/);
}

async function getSharedEventLines(app: AppPage) {
  await app.press('Report');
  const text = (await app.pressAndGetSharedFile('Share text')).bytes.toString();
  return text.split('EVENTS\n')[1].split('\n\n')[0].split('\n');
}

test('an empty app has no completed jobs', async ({ app }) => {
  await app.press('Jobs');
  await expect(app.getText('No completed jobs yet.')).toBeVisible();
});

test('the stopwatch runs from on scene, and time since call from activation', async ({ app }) => {
  await app.setClock('10:00:00');
  await app.press('Start Job', 'Next phase, Activation', 'Job');
  await app.setClock('10:12:00');
  await app.press(/^On scene/, 'Dashboard');
  await expect(app.getByTestId('stopwatch')).toHaveText('00:00');
  await expect(app.getByTestId('figure-Time since call')).toContainText('12:00');

  await app.setClock('10:12:05');
  await expect(app.getByTestId('stopwatch')).toHaveText('00:05');
  await expect(app.getByTestId('figure-Time since call')).toContainText('12:05');
});

test('three doses show ×3 and are reported in time order', async ({ app }) => {
  await app.press('Start Job', 'Job', 'Drugs');
  await logDrugNow(app, /^Fentanyl/, '10:15:00');
  await logDrugNow(app, /^Fentanyl/, '10:25:00');
  await app.press(/^Fentanyl/, 'Choose time');
  await app.pickTime('10:20');
  await app.press('Save 10:20:00');
  await expect(app.getText('×3')).toBeVisible();
  expect(await getSharedEventLines(app)).toEqual([
    '10:15:00 Fentanyl, dose 1',
    '10:20:00 Fentanyl, dose 2 (entered afterwards)',
    '10:25:00 Fentanyl, dose 3',
  ]);
});

test('a drug with No time is listed last and labelled', async ({ app }) => {
  await app.press('Start Job', 'Job', 'Drugs', 'Morphine', 'No time');
  await logDrugNow(app, /^Ketamine/, '10:15:00');
  expect(await getSharedEventLines(app)).toEqual([
    '10:15:00 Ketamine, dose 1',
    'No time Morphine, dose 1',
  ]);
});

test('a stand down without at patient is grey and appears under its filter only', async ({
  app,
}) => {
  await app.press('Start Job', 'Next phase, Activation');
  await app.endJob('Stand down');
  await app.press('Jobs', 'Stand down');
  const row = app.getControl(/^Stand down, .*Patient not reached/);
  await expect(row.getByTestId('job-stripe')).toHaveCSS('background-color', 'rgb(148, 163, 184)');
  await app.press('Handover');
  await expect(row).toBeHidden();
});

test('a reload in the middle of a job loses nothing, and the stopwatch is right', async ({
  app,
  page,
}) => {
  await app.setClock('10:12:00');
  await app.press('Start Job', 'Job', /^On scene/, 'Drugs');
  await logDrugNow(app, /^Fentanyl/, '10:15:00');
  await expect(app.getText('Saved · 10:15:00')).toBeVisible();
  await app.setClock('10:26:08');
  await page.reload();
  await expect(app.getByTestId('stopwatch')).toHaveText('14:08');
  await expect(app.getByTestId('last-action-bar')).toContainText('Fentanyl, dose 1');
});

test('a long-press on an unstamped phase opens its sheet without stamping it', async ({ app }) => {
  await app.press('Start Job', 'Job');
  await app.longPress(/^Mobile/);
  await expect(app.getText('Not stamped yet')).toBeVisible();
});

test('a double tap on Now logs one dose and presses nothing beneath the sheet', async ({ app }) => {
  await app.press('Start Job', 'Job', 'Drugs', 'Fentanyl');
  await app.getControl(/^Now/).dblclick({ delay: 40 });
  await expect(app.getControl('Fentanyl, ×1')).toBeVisible();
});

for (const heightFraction of [0.05, 0.5, 0.95]) {
  test(`with confirmations off, two slow taps ${heightFraction} down End job end nothing`, async ({
    app,
    page,
  }) => {
    await app.press('Settings', /^Confirmation prompts/, 'Dashboard', 'Start Job');
    await app.press(...Array<RegExp>(6).fill(/^Next phase/));
    const { x, y, width, height } = (await app.getControl(/^End job/).boundingBox())!;
    const position = [x + width / 2, y + height * heightFraction] as const;
    await page.mouse.click(...position);
    await expect(app.getText('How did it end?')).toBeVisible();
    await app.skipDebounce();
    await app.waitForAnimations();
    await page.mouse.click(...position);
    await page.reload();
    await expect(app.getByTestId('stopwatch')).toBeVisible();
  });
}

test('a sheet opens with Reduce Motion on', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await app.press('Start Job', 'Job', 'Drugs', 'Fentanyl');
  await expect(app.getControl(/^Now/)).toBeInViewport({ ratio: 1 });
});

test('Jobs keeps adding rows as it is scrolled', async ({ app, page }) => {
  await app.pressDevControls('40 past jobs', '40 past jobs');
  await app.press('Jobs');
  await app
    .getControl(/^Hospital handover, Sun 10 Jan/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getControl(/Sat 26 Dec/).first()).toBeInViewport({ timeout: 500 });
  }).toPass();
});
