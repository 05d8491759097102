import { GROUP_APPEARANCE } from '../components/features/events/group-appearance';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from '../lib/domain/catalogue/default-catalogue';
import { expect, test } from './support/app-page';
import { VIEWPORTS } from './support/devices';

for (const [pane, items] of [
  ['Drugs', DEFAULT_DRUGS],
  ['Interventions', DEFAULT_INTERVENTIONS],
] as const) {
  test(`every default item on ${pane} is wholly in view after one tap on its group`, async ({
    app,
  }) => {
    await app.press('Start Job', 'Job', pane);
    for (const group of new Set(items.map((item) => item.group))) {
      const tab = app.getControl(GROUP_APPEARANCE[group].label);
      await expect(tab).toBeInViewport({ ratio: 0.99 });
      await tab.click();
      for (const { label } of items.filter((item) => item.group === group))
        await expect(app.getControl(label)).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('using a button moves no other', async ({ app }) => {
  await app.press('Start Job', 'Job', 'Drugs', 'Cardiac');
  const position = await app.getControl('Other drug').boundingBox();
  await app.press(/^Sodium bicarbonate/, /^Now/, /^Adrenaline/, /^Now/);
  expect(await app.getControl('Other drug').boundingBox()).toEqual(position);
});

test('adding a row of buttons during a job moves no other', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.press('Start Job', 'Job', 'Drugs');
  const position = (await app.getControl('Other drug').boundingBox())!;
  await app.press('Settings', /^Drugs and interventions/, 'Add drug');
  await app.getField('Name').fill('Heparin');
  await app.press('units', 'Save', 'Job');
  await expect(app.getControl('Heparin')).toBeVisible();
  const { x, y } = (await app.getControl('Other drug').boundingBox())!;
  expect(Math.hypot(x - position.x, y - position.y)).toBeLessThan(3);
});

test('repeated taps in one position move one row to the top, and it stays in view', async ({
  app,
  page,
}) => {
  await app.press('Settings', /^Drugs and interventions/, 'Reorder Paracetamol');
  const { x, y } = (await app.getControl('Move Paracetamol up').boundingBox())!;
  for (let tapIndex = 0; tapIndex < 10; tapIndex++) await page.mouse.click(x + 20, y + 20);
  await expect(app.getControl(/^Reorder/).first()).toHaveAccessibleName('Reorder Paracetamol');
  await expect(app.getControl('Reorder Paracetamol')).toBeInViewport({ ratio: 0.99 });
});
