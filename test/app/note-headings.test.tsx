import { screen } from '@testing-library/react-native';

import { setNoteText } from '@/lib/domain/job/notes';
import { SETTINGS_KEY } from '@/lib/storage/keys';

import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import {
  getSharedText,
  launchApp,
  longPress,
  press,
  relaunchApp,
  typeText,
} from '../support/app-driver';
import { buildCompletedJob, buildJob } from '../support/job-builder';
import { openSettingsPage } from '../support/settings-driver';
import { createStoredServices } from '../support/stored-services';

const NOTE_TEXT = 'Allergic to penicillin';

function getHeadingTitles() {
  return screen
    .getAllByLabelText(/^Reorder /)
    .map(({ props }) => props.accessibilityLabel.slice('Reorder '.length));
}

async function addHeading(title: string) {
  await press('Add heading');
  await typeText('Name', title);
  await press('Save');
}

async function renameHistory(title: string) {
  await press(/^History and allergies,/);
  await typeText('Name', title);
  await press('Save');
}

async function deleteHistory() {
  await press(/^History and allergies,/);
  await press('Delete');
  await press('Delete heading');
}

describe('the editor', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp();
    await openSettingsPage('Note headings');
  });

  test('an added heading is last after a restart', async () => {
    await addHeading('Safeguarding');
    await relaunchApp(services);
    await openSettingsPage('Note headings');
    expect(getHeadingTitles().at(-1)).toBe('Safeguarding');
  });

  test('a duplicate name is rejected beside the field', async () => {
    await addHeading(' SIGNS ');
    expect(screen.getByText('“Signs” is already a heading.')).toBeOnTheScreen();
  });

  test('a heading can be renamed to a different case of its own name', async () => {
    await renameHistory('HISTORY AND ALLERGIES');
    expect(getHeadingTitles()[4]).toBe('HISTORY AND ALLERGIES');
  });

  test('an arrow moves a heading by one', async () => {
    await press('Reorder Age, sex and weight');
    await press('Move Age, sex and weight down');
    expect(getHeadingTitles().slice(0, 2)).toEqual(['Time of incident', 'Age, sex and weight']);
  });

  test('a long-press on an arrow moves a heading to the top', async () => {
    await press('Reorder Debrief');
    await longPress('Move Debrief up');
    expect(getHeadingTitles()[0]).toBe('Debrief');
  });

  test('a deleted heading leaves the list', async () => {
    await deleteHistory();
    expect(getHeadingTitles()).not.toContain('History and allergies');
  });
});

test('a save refused by unreadable settings keeps the typed name', async () => {
  const services = createFakeServices();
  services.storage.shouldFail = (operation, key) => operation === 'read' && key === SETTINGS_KEY;
  await launchApp(services);
  await openSettingsPage('Note headings');
  await addHeading('Safeguarding');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Safeguarding');
});

describe('the active job', () => {
  let services: FakeServices;

  async function getReportText(view: 'Report' | 'Handover') {
    await press('Back');
    await press('Job');
    await press('Report');
    await press(view);
    return getSharedText(services);
  }

  beforeEach(async () => {
    const activeJob = setNoteText(buildJob(), 'history', NOTE_TEXT);
    services = await launchApp(createStoredServices({ activeJob }));
  });

  test('keeps its text under a renamed heading', async () => {
    await openSettingsPage('Note headings');
    await renameHistory('Background');
    expect(await getReportText('Report')).toContain(`Background: ${NOTE_TEXT}`);
  });

  test('keeps the text of a deleted heading', async () => {
    await openSettingsPage('Note headings');
    await deleteHistory();
    expect(await getReportText('Report')).toContain(`History and allergies: ${NOTE_TEXT}`);
  });

  test('follows a new ATMIST mapping', async () => {
    await openSettingsPage('ATMIST mapping');
    await press(/^History and allergies,/);
    await press('Treatment');
    expect(await getReportText('Handover')).toMatch(/Treatment\n.*Allergic to penicillin/i);
  });

  test('leaves an unmapped heading out of the handover', async () => {
    await openSettingsPage('ATMIST mapping');
    await press(/^History and allergies,/);
    await press('None');
    expect(await getReportText('Handover')).not.toContain(NOTE_TEXT);
  });

  test('asks at End job for a heading that became required', async () => {
    await openSettingsPage('Note headings');
    await press(/^Debrief,/);
    await press(/^Required, /);
    await press('Save');
    await press('Back');
    await press('Job');
    await press('End job');
    await press('Stand down');
    expect(screen.getByText('Required notes missing')).toBeOnTheScreen();
  });
});

test.each([
  ['renaming', () => renameHistory('Background')],
  ['deleting', deleteHistory],
])('%s a heading leaves the report of a completed job unchanged', async (_name, editHeading) => {
  const job = setNoteText(buildCompletedJob([], '10:30'), 'history', NOTE_TEXT);
  const services = await launchApp(createStoredServices({ completedJobs: [job] }));
  await openSettingsPage('Note headings');
  await editHeading();
  await press('Back');
  await press('Jobs');
  await press(/^Hospital handover, /);
  expect(await getSharedText(services)).toContain(`History and allergies: ${NOTE_TEXT}`);
});
