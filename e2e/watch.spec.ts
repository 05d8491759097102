import { expect, test } from './support/app-page';
import { WatchPage } from './support/watch-page';

test('entries made out of range reach the phone once each, at the times of the watch', async ({
  app,
}) => {
  const watch = new WatchPage(app);
  await app.press('Start Job');
  await watch.openPanel();
  await watch.press('Watch paired');
  await expect(watch.getText('All sent')).toBeVisible();
  await watch.press('Out of range');

  await app.setClock('10:12:00');
  await watch.press('Phases', 'On scene', 'Back', 'Drug');
  await app.setClock('10:13:10');
  await watch.press('Fentanyl');
  await app.setClock('10:14:20');
  await watch.press('Ketamine', 'Back', 'Undo, Ketamine');
  await app.setClock('10:15:30');
  await watch.press('Shock');
  await expect(watch.getText('5 waiting for phone')).toBeAttached();
  await expect(watch.display.getByTestId('watch-stopwatch')).toHaveText('03:30');

  await app.setClock('10:30:00');
  await watch.press('Out of range');
  await expect(watch.getText('All sent')).toBeAttached();
  await watch.closePanel();

  await app.press(/^Event log/);
  await expect(app.getControl(/^Edit /)).toHaveCount(3);
  await expect(app.getControl('Edit On scene, 10:12:00, watch')).toBeVisible();
  await expect(app.getControl('Edit Fentanyl, dose 1, 10:13:10, watch')).toBeVisible();
  await expect(app.getControl('Edit Shock 1, 10:15:30, watch')).toBeVisible();
});

test("Undo on the watch, after its stamp lost to the phone's, leaves the dose before it", async ({
  app,
}) => {
  const watch = new WatchPage(app);
  await app.setClock('10:00:00');
  await app.press('Start Job');
  await watch.openPanel();
  await watch.press('Watch paired', 'Drug', 'Fentanyl', 'Back', 'Out of range');
  await watch.closePanel();
  await app.setClock('10:01:00');
  await app.press(/Activation/);

  await app.setClock('10:02:00');
  await watch.openPanel();
  await watch.press(/^Activation/, 'Out of range', 'Undo, Activation');
  await expect(watch.getText('All sent')).toBeAttached();
  await watch.closePanel();

  await app.press(/^Event log/);
  await expect(app.getControl(/^Edit Fentanyl, dose 1/)).toBeVisible();
  await expect(app.getControl('Edit Activation, 10:01:00')).toBeVisible();
});
