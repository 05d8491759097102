import { type AppPage, expect, test } from './support/app-page';
import { getKeyLabels } from './support/vitals-entry';

const NEWS2_RED = 'rgb(185, 28, 28)';
const KEYS_WITHOUT_TEMPERATURE = '22 95 115 105  ';

function getSavedChip(app: AppPage) {
  return app.getByTestId('news2-summary').getByTestId('news2-chip');
}

async function enterVitals(app: AppPage, keys: string) {
  await app.press('New vitals', ...getKeyLabels(keys), 'Air', 'A, alert', 'Save');
}

test.beforeEach(({ app }) => app.press('Start Job', 'Job', 'Vitals'));

test('a full set that scores 7 is shown red', async ({ app }) => {
  await enterVitals(app, `${KEYS_WITHOUT_TEMPERATURE}38.5`);
  await expect(getSavedChip(app)).toHaveText('NEWS2: 7 · red');
  await expect(getSavedChip(app)).toHaveCSS('background-color', NEWS2_RED);
});

test('a set without temperature has no score, and names what is missing', async ({ app }) => {
  await enterVitals(app, KEYS_WITHOUT_TEMPERATURE);
  await expect(getSavedChip(app)).toHaveText('Missing: temperature');
});

test('the whole form fits between the safe areas of a 390x844 phone', async ({ app }) => {
  await app.press('New vitals');
  await expect(app.getByTestId('live-news2')).toBeInViewport({ ratio: 1 });
  for (const name of ['Close form', 'U, unresponsive', '0', 'Save'])
    await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
});

test('a mistyped pulse of 310 is rejected inline, and no key moves', async ({ app }) => {
  await app.press('New vitals', ...getKeyLabels('22 95 31'));
  const boxBeforeError = await app.getControl('0').boundingBox();
  await app.press('0');
  await expect(app.getText('Pulse must be 0–300, not 310.')).toBeVisible();
  expect(await app.getControl('0').boundingBox()).toEqual(boxBeforeError);
});
