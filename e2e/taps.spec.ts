import { type AppPage, expect, test } from './support/app-page';

/** Stops the clock, so that the next taps are within the debounce however slow the machine is. */
async function pauseClock({ page }: AppPage) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

test('Shock then adrenaline at their adjoining edges logs both', async ({ app, page }) => {
  await app.press('Start Job', 'Job', 'Arrest');
  const shock = (await app.getControl(/^Shock/).boundingBox())!;
  const y = shock.y + shock.height / 2;
  await pauseClock(app);
  await page.mouse.click(shock.x + 4, y);
  await page.mouse.click(shock.x - 12, y);
  await expect(app.getControl(/^Shock.*×1/)).toBeVisible();
  await expect(app.getControl(/^Adrenaline.*×1/)).toBeVisible();
});

test('a double tap on a toast dismisses it and logs nothing', async ({ app, page }) => {
  await app.press('Start Job', 'Job');
  const mark = (await app.getControl('Mark').boundingBox())!;
  await app.pressDevControls('Fail writes');
  await app.press(/^Activation/);
  await app.waitForAnimations();
  await pauseClock(app);
  await page.mouse.dblclick(mark.x + mark.width / 2, mark.y + mark.height / 2);
  await expect(app.getByTestId('toast')).toBeHidden();
  await expect(app.getByTestId('last-action-bar')).toContainText('Activation');
});

test('a control in a hidden pane cannot take focus', async ({ app, page }) => {
  await app.press('Start Job', 'Job', 'Arrest', 'Drugs');
  const shock = page.locator('[aria-label^="Shock"]');
  await shock.evaluate((element) => element.focus());
  await expect(shock).not.toBeFocused();
});
