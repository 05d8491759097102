import { expect } from '@playwright/test';

import type { AppPage } from '../support/app-page';
import { pauseStorageReads } from '../support/storage-faults';
import type { ScreenScenario } from './screen-scenario';

async function scrollToChart(app: AppPage, subject: string) {
  await app.getByTestId(`chart-${subject}`).evaluate((chart) => chart.scrollIntoView(false));
}

export const exportsScenarios: Record<string, ScreenScenario> = {
  async empty(app, capture) {
    await app.press('Jobs');
    await capture('jobs-empty');
    await app.press('Audit');
    await capture('audit-empty');
    await app.press('Back', 'Dashboard', 'Start Job');
    await app.endJob('Stand down');
    await app.press('Jobs', 'Life extinct');
    await capture('jobs-filtered-to-nothing');
    await app.press('Audit');
    await expect(app.getText('Jobs by outcome')).toBeVisible();
    await capture('audit-lacking-data');
  },

  async selection(app, capture) {
    await app.pressDevControls('40 past jobs');
    await app.press('Jobs');
    await capture('jobs-list');
    await app.press('Select');
    await capture('jobs-selecting-none');
    await app.press(/^Hospital handover, Sun 10 Jan/, /^Stand down, Sat 9 Jan/);
    await capture('jobs-selecting');
    await app.press('Delete');
    await capture('jobs-delete-confirm');
    await app.press('Delete 2 jobs');
    await expect(app.getText('2 jobs deleted')).toBeVisible();
    await capture('jobs-deleted');
    // The list keeps its position, which with large text is past the first row.
    await app.page.mouse.move(180, 200);
    await app.page.mouse.wheel(0, -5000);
    await app.waitForAnimations();
    await app.press(/^Life extinct, Sat 9 Jan/);
    await capture('jobs-open');
  },

  async exporting(app, capture) {
    await app.pressDevControls('40 past jobs');
    await app.press('Jobs', 'Select', 'Select all', 'Export');
    await capture('export-formats');
    const resumeReads = await pauseStorageReads(app.page, 1);
    await app.press(/^Archive/);
    await expect(app.getText(/^[1-9]\d* of 40 jobs$/)).toBeVisible();
    await capture('export-progress');
    await app.press('Cancel export');
    await resumeReads();
    await app.pressDevControls('Damaged listed job');
    await app.press('Jobs', 'Select', 'Select all', 'Export', /^Text/);
    await expect(app.getControl('Share anyway')).toBeVisible();
    await capture('export-unreadable-job');
    await app.press('Cancel', 'Done', 'Audit', /Change period$/, 'All time');
    await expect(app.getText('Jobs by outcome')).toBeVisible();
    await capture('audit-unreadable-job');
  },

  async audit(app, capture) {
    await app.pressDevControls('40 past jobs');
    await app.press('Jobs');
    const resumeReads = await pauseStorageReads(app.page);
    await app.press('Audit');
    await capture('audit-reading');
    await resumeReads();
    await expect(app.getText('Jobs by outcome')).toBeVisible();
    await capture('audit');
    await app.press(/Change period$/);
    await capture('audit-period');
    await app.press('All time', /^Simulations only/);
    await expect(app.getText('All time · 5 simulations')).toBeVisible();
    await expect(app.getText('Jobs by outcome')).toBeVisible();
    await capture('audit-simulations');
    await app.press(/^Simulations only/);
    await scrollToChart(app, 'scene times');
    await capture('audit-distribution');
    // With large text the ranges are rows of the screen, and there is no sheet.
    if (await app.getControl(/^Scene time distribution/).isVisible()) {
      await app.press(/^Scene time distribution/);
      await capture('audit-ranges');
      await app.press('Close');
    }
    await scrollToChart(app, 'interventions');
    await capture('audit-counts');
  },
};
