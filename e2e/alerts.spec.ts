import type { Page } from '@playwright/test';

import { expect, test } from './support/app-page';

/** Returns the URLs of the sounds that the browser has started to play, as a live array. */
async function recordPlayedSounds(page: Page) {
  const soundUrls: string[] = [];
  await page.exposeFunction('recordSound', (url: string) => soundUrls.push(url));
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      await Reflect.get(window, 'recordSound')(this.src);
    };
  });
  return soundUrls;
}

test('with an interval of 5 minutes, a sound plays at 5:00', async ({ app, page }) => {
  const soundUrls = await recordPlayedSounds(page);
  await app.press(/^On-scene alert/, '5 min', 'Back', 'Start Job', 'Job');
  await app.setClock('10:12:00');
  await app.press(/^On scene/, 'Dashboard');

  await app.setClock('10:16:59');
  await expect(app.getText('Next alert in 0:01')).toBeVisible();
  expect(soundUrls).toEqual([]);

  await app.setClock('10:17:00');
  await expect(app.getText('5 minutes on scene')).toBeVisible();
  await expect(app.getByTestId('stopwatch')).toHaveText('05:00');
  await expect.poll(() => soundUrls).toEqual([expect.stringContaining('on_scene_alert')]);
});

test('Play the sound plays it each time', async ({ app, page }) => {
  const soundUrls = await recordPlayedSounds(page);
  await app.press(/^On-scene alert/, 'Play the sound');
  await expect.poll(() => soundUrls).toHaveLength(1);
  await app.press('Play the sound');
  await expect.poll(() => soundUrls).toHaveLength(2);
});

test('the Start of shift card leads to the notification permission', async ({ app }) => {
  await app.press(/^On-scene alert.*silent when locked/, 'Allow notifications');
  await app.press('Back');
  await expect(app.getControl('Start Job')).toBeVisible();
  await expect(app.getControl(/^On-scene alert/)).toBeHidden();
});

test('a typed interval survives a reload', async ({ app, page }) => {
  await app.press(/^On-scene alert/, /^Other interval/);
  await app.getField('Minutes between alerts').fill('45');
  await app.press('Save');
  await expect(app.getByTestId('sheet')).toBeHidden();
  await page.reload();
  await expect(app.getText(/^Every 45 min/)).toBeVisible();
});
