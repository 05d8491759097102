import { type AppPage, expect, test } from './support/app-page';

const PRIMARY_BUTTONS = [/^Shock/, /^Adrenaline \(arrest\)/, /^ROSC/];
const RHYTHM_BUTTONS = ['VF', 'pVT', 'PEA', 'asystole', 'sinus'].map(
  (rhythm) => new RegExp(`^Rhythm: ${rhythm}`),
);

function getBoundingBoxes(app: AppPage, names: RegExp[]) {
  return Promise.all(names.map((name) => app.getControl(name).boundingBox()));
}

test('arrest 10:00, bystander CPR 10:04 and ROSC 10:30 give the figures', async ({ app }) => {
  await app.setClock('10:12:00');
  await app.press('Start Job', 'Job', 'Arrest', /^Initial events/, 'Time of arrest: Choose time');
  await app.pickTime('10:00');
  await app.press('Save 10:00:00');
  await app.skipDebounce();
  await app.longPress('Bystander CPR: Yes, now');
  await app.pickTime('10:04');
  await app.press('Save 10:04:00', 'Done');
  await app.setClock('10:30:00');
  await app.press('ROSC');

  await expect(app.getByTestId('arrest-figure-noFlow')).toHaveText('4:00');
  await expect(app.getByTestId('arrest-figure-lowFlow')).toHaveText('26:00');
  await expect(app.getByTestId('arrest-figure-downTime')).toHaveText('30:00');
});

test('a long-press on Shock opens the time sheet and logs nothing', async ({ app }) => {
  await app.press('Start Job', 'Job', 'Arrest');
  await app.longPress('Shock');
  await expect(app.getText('None logged yet')).toBeVisible();
});

for (const { width, height, lowerHalfButtons } of [
  { width: 390, height: 844, lowerHalfButtons: [...PRIMARY_BUTTONS, ...RHYTHM_BUTTONS] },
  { width: 360, height: 640, lowerHalfButtons: PRIMARY_BUTTONS },
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('the main buttons are in the lower half with no scrolling', async ({ app }) => {
      await app.press('Start Job', 'Job', 'Arrest');
      for (const name of lowerHalfButtons) {
        await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
        expect((await app.getControl(name).boundingBox())?.y).toBeGreaterThanOrEqual(height / 2);
      }
    });

    test('no button moves during a resuscitation', async ({ app, page }) => {
      const buttons = [...PRIMARY_BUTTONS, ...RHYTHM_BUTTONS, /^TOR/];
      await app.press('Start Job', 'Job', 'Arrest');
      const initialBoxes = await getBoundingBoxes(app, buttons);
      await app.press('Mechanical CPR on', 'Rhythm: VF', ...PRIMARY_BUTTONS, 'Re-arrest');
      await app.setClock('11:15:00');
      await page.clock.runFor(1000);
      await expect.poll(() => getBoundingBoxes(app, buttons)).toEqual(initialBoxes);
    });
  });
}

for (const { width, height, navigationBar } of [
  { width: 360, height: 640, navigationBar: 'buttons' },
  { width: 375, height: 667, navigationBar: 'gestures' },
  { width: 360, height: 780, navigationBar: 'buttons' },
  { width: 390, height: 844, navigationBar: 'gestures' },
  { width: 1024, height: 768, navigationBar: 'gestures' },
  { width: 1180, height: 820, navigationBar: 'gestures' },
  { width: 820, height: 1180, navigationBar: 'gestures' },
] as const) {
  test.describe(`at ${width}×${height} with ${navigationBar}`, () => {
    test.use({ viewport: { width, height }, navigationBar });

    test('Arrest and Timings need no scrolling', async ({ app }) => {
      async function expectNoScrolling() {
        await app.waitForAnimations();
        await expect(app.page.getByTestId(/^scroll-cue-(up|down)$/)).toHaveCount(0);
      }
      await app.press(/^Cardiac arrest/, /^Initial events/, 'Time of arrest: Now', 'Done');
      await app.press('CPR start', 'Shock');
      await expectNoScrolling();
      await app.press('ROSC', 'Re-arrest');
      await expectNoScrolling();
      await app.press(/^Initial events/, 'Bystander CPR: Yes, now', 'Done');
      await expectNoScrolling();
      await app.press('Timings', /^Activation/);
      await expectNoScrolling();
    });
  });
}
