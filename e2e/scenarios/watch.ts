import { type AppPage, expect } from '../support/app-page';
import { WatchPage } from '../support/watch-page';
import type { ScreenScenario } from './screen-scenario';

async function relaunchLocked(app: AppPage) {
  app.page.once('dialog', (dialog) => void dialog.accept());
  while (await app.getControl('Back').isVisible()) await app.press('Back');
  await app.press('Settings', /^App lock/);
  await expect(app.getControl(/^App lock/)).toBeChecked();
  await app.page.reload();
}

export const watchScenarios: Record<string, ScreenScenario> = {
  async status(app, capture) {
    await app.press('Settings', /^Watch/);
    await capture('watch-not-paired');
    await app.pressDevControls('Watch paired');
    await capture('watch-connected');
    if (await app.getControl('Back').isVisible()) await app.press('Back');
    await app.press('Dashboard');
    await capture('watch-dashboard-connected');
    await app.pressDevControls('Out of range');
    await capture('watch-dashboard-out-of-range');
  },

  async wrist(app, capture) {
    const watch = new WatchPage(app);
    await watch.openPanel();
    await watch.press('Watch paired');
    await capture('wrist-no-job');
    await watch.closePanel();
    await app.press(/^Simulation/, 'Start Job');
    await watch.openPanel();
    await watch.press(/^Activation/, /^Mobile/, /^On scene/, /^At patient/);
    await app.page.clock.fastForward('08:00');
    await capture('wrist-stopwatch');
    await watch.press('Out of range');
    await app.page.clock.fastForward('01:00');
    await expect(async () => {
      await app.page.clock.fastForward('00:05');
      await expect(watch.getText('10 minutes on scene')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await capture('wrist-alert');
    await app.page.clock.fastForward('04:00');
    await watch.press('Drug', 'Adrenaline (arrest)');
    await capture('wrist-drugs');
    await watch.press('Back', 'Shock');
    await watch.showPageOf(/^Shock/);
    await capture('wrist-entries-waiting');
    await watch.showPageOf('Phases');
    await capture('wrist-undo');
    await watch.press('Phases');
    await capture('wrist-phases');
  },

  async review(app, capture) {
    const watch = new WatchPage(app);
    await app.press('Start Job');
    await app.pressDevControls('Watch paired', 'Out of range');
    await app.endJob('Stand down');
    await app.page.clock.fastForward('20:00');
    await app.press('Dashboard', 'Start Job');
    await watch.openPanel();
    await watch.press(/^Activation/, 'Drug', 'Fentanyl', 'Out of range');
    await watch.closePanel();
    await capture('watch-review-notice');
    await app.press(/^2 watch entries to review/);
    await capture('watch-review');
    await app.getControl('Add to a job').first().click();
    await app.press(/^Current job/);
    await capture('watch-review-add');
    await app.press('Add to this job');
    await relaunchLocked(app);
    await app.press(/^1 watch entry to review/, 'Add to a job');
    await capture('watch-review-add-locked');
    await app.press('Close', 'Discard');
    await capture('watch-review-discard');
    await app.press('Discard entry');
    await capture('watch-review-empty');
  },

  async wrongClock(app, capture) {
    const watch = new WatchPage(app);
    await app.setClock('10:00:00');
    await app.press('Start Job');
    await app.pressDevControls('Watch paired', 'Out of range');
    await app.press(/Activation/);
    await app.setClock('03:00:00');
    await watch.openPanel();
    await watch.press(/^Activation/);
    await app.setClock('10:01:00');
    await watch.press('Out of range');
    await capture('wrist-review-count');
    await watch.closePanel();
    await app.press(/^1 watch entry to review/);
    await capture('watch-review-wrong-clock');
    await app.press('Add to a job', /^Current job/, 'Add to this job');
    await capture('watch-review-not-used');
  },

  async lateEntry(app, capture) {
    const watch = new WatchPage(app);
    await app.press('Start Job');
    await watch.openPanel();
    await watch.press('Watch paired', 'Shock', 'Out of range', 'Drug', 'Fentanyl');
    await watch.closePanel();
    await app.press('Job', 'Report', 'Handover');
    await capture('watch-handover-out-of-range');
    await app.press('Back', 'End job', 'Stand down');
    await capture('watch-end-job-out-of-range');
    await app.press(/^End job( anyway)?$/);
    await app.pressDevControls('Out of range');
    await app.press('Dashboard');
    await capture('watch-late-entry-notice');
    await app.press(/^1 watch change to check/);
    await capture('watch-late-entry');
    await app.press('Open report');
    await capture('watch-late-entry-report');
    await relaunchLocked(app);
    await app.press(/^1 watch change to check/);
    await capture('watch-late-entry-locked');
  },
};
