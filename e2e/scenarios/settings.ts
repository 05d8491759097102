import { readFileSync } from 'node:fs';

import type { AppPage } from '../support/app-page';
import type { ScreenScenario } from './screen-scenario';

/** A tablet shows the page beside the list, with no Back button. */
async function returnToList(app: AppPage) {
  if (await app.getControl('Back').isVisible()) await app.press('Back');
}

async function importFile(app: AppPage, text: string) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Import file'),
  ]);
  await chooser.setFiles({
    name: 'setup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export const settingsScenarios: Record<string, ScreenScenario> = {
  async list(app, capture) {
    await app.press('Settings');
    await capture('settings');
    await app.getText(/^SceneStamp \d/).scrollIntoViewIfNeeded();
    await capture('settings-end');
    await app.press(/^Required timings/);
    await capture('required-timings');
    await returnToList(app);
    await app.press(/^ATMIST mapping/);
    await capture('atmist-mapping');
    await app.press(/^Debrief/);
    await capture('atmist-sheet');
  },

  async headings(app, capture) {
    await app.press('Settings', /^Note headings/);
    await capture('headings');
    await app.press('Add heading');
    await app.getField('Name').fill('signs');
    await app.press('Save');
    await capture('heading-duplicate');
    await app.press('Close', 'Discard', /^Debrief/);
    await capture('heading-sheet');
    await app.press('Delete');
    await capture('heading-delete');
    await app.press('Delete heading');
    for (const title of [
      'Age',
      'Time of',
      'Mechanism',
      'Injuries',
      'History',
      'Signs',
      'Treatment',
    ])
      await app.press(new RegExp(`^${title}`), 'Delete', 'Delete heading');
    await capture('headings-empty');
    await returnToList(app);
    await app.press(/^ATMIST mapping/);
    await capture('atmist-empty');
  },

  async catalogue(app, capture) {
    await app.press('Settings', /^Drugs and interventions/);
    await capture('catalogue-drugs');
    await app.press('Reorder Morphine', 'Move Morphine up');
    await capture('catalogue-reorder');
    await app.press('Done', 'Select', /^Ketamine/);
    await capture('catalogue-select');
    await app.press('Cancel');
    await app.getField('Search drugs').fill('heparin');
    await capture('catalogue-no-match');
    await app.press('Clear search', /^Morphine/);
    await capture('catalogue-drug-sheet');
    await app.press('Hide', 'Add drug');
    await app.getField('Name').fill('morphine');
    await app.press('Save');
    await capture('catalogue-drug-errors');
    await app.getField('Name').fill('Prothrombin complex concentrate (four-factor, weight-banded)');
    await app.press('units', 'Save');
    await app.getControl(/^Morphine/).scrollIntoViewIfNeeded();
    await capture('catalogue-hidden');
    await app.press('Interventions');
    await capture('catalogue-interventions');
    await app.press('Add intervention');
    await capture('catalogue-intervention-sheet');
    await app.press('Close');
    await returnToList(app);
    await app.press(/^Induction drugs/);
    await capture('induction-drugs');
  },

  async serviceSetup(app, capture) {
    const fixture = readFileSync('test/fixtures/service-setup-1.json', 'utf8');
    await app.press('Settings', /^Service setup/, 'Share setup');
    await capture('setup-share');
    await app.press('Close');
    await importFile(app, fixture.replace('"units"', '"mcg"'));
    await app.getText('Nothing was imported').waitFor();
    await capture('setup-invalid');
    await importFile(app, fixture);
    await app.getControl('Import').waitFor();
    await capture('setup-preview');
    await app.press('Import');
    await capture('setup-imported');
  },

  async catalogueDuringJob(app, capture) {
    await app.press('Start Job', 'Settings', /^Drugs and interventions/);
    await capture('catalogue-during-job');
    await app.press(/^Fentanyl/);
    await capture('catalogue-drug-during-job');
    await app.press('Close', 'Add drug');
    await capture('catalogue-new-drug-during-job');
    await app.press('Close', 'Interventions', 'Add intervention');
    await capture('catalogue-intervention-during-job');
  },
};
