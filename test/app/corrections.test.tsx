import { screen } from '@testing-library/react-native';

import { MARKER } from '@/lib/domain/catalogue/catalogue';
import { DAMAGED_ENTRIES_KEY, getQuarantineKey } from '@/lib/storage/keys';

import {
  doubleTap,
  getSharedText,
  launchApp,
  openPane,
  pickTime,
  press,
  relaunchApp,
  setClock,
  startJob,
  typeText,
} from '../support/app-driver';
import { buildCompletedJob, buildEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const ENTRIES = [
  buildPhase('activation', '09:00'),
  buildEvent('fentanyl', '09:15', { dose: '500', unit: 'micrograms' }),
];

function launchWithDose() {
  return launchApp(createStoredServices({ activeJob: buildJob(ENTRIES) }));
}

async function openMarker() {
  await startJob();
  setClock('10:07:00');
  await press('Mark');
  setClock('10:20:00');
  await press(/^Event log/);
  await press(/^Edit Marker/);
}

async function openCompletedJob(activeJob?: ReturnType<typeof buildJob>) {
  const completedJobs = [buildCompletedJob(ENTRIES, '09:45')];
  const services = await launchApp(createStoredServices({ activeJob, completedJobs }));
  await press('Jobs');
  await press(/^Hospital handover/);
  await press('Correct');
  return services;
}

test('Undo takes the last entry out of its count', async () => {
  await launchWithDose();
  await press('Undo');
  await openPane('Drugs');
  expect(screen.getByLabelText('Fentanyl')).not.toHaveTextContent(/×/);
});

test('Undo after moving a stamp restores its time and keeps the later dose', async () => {
  await launchWithDose();
  for (const name of ['Job', /^Activation/, '10 min, earlier', /^Save/, 'Undo', /^Event log/])
    await press(name);
  expect(screen.getByLabelText('Edit Activation, 09:00:00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Edit Fentanyl/)).toBeOnTheScreen();
});

test('the bar confirms an Undo, and names what the next one would reverse', async () => {
  await launchWithDose();
  await press('Undo');
  expect(screen.getByTestId('last-action-bar')).toHaveTextContent(
    /Undone: Fentanyl.*Next Undo: Activation/,
  );
});

test('an undone entry can be restored with its time and dose', async () => {
  await launchWithDose();
  await press('Undo');
  await press(/^Event log/);
  await press(/^Restore Fentanyl/);
  expect(
    screen.getByLabelText('Edit Fentanyl, dose 1, 09:15:00, 500 micrograms'),
  ).toBeOnTheScreen();
});

test('the report lists an edit with its old and new values', async () => {
  const services = await launchWithDose();
  await press(/^Event log/);
  await press(/^Edit Fentanyl/);
  await typeText('Dose (optional)', '50');
  await press('Save changes');
  await press('Back');
  await press('Job');
  await press('Report');
  expect(await getSharedText(services)).toMatch(
    /Was: Fentanyl, 500 micrograms.*\n\s+Now: Fentanyl, 50 micrograms/,
  );
});

test('changing the drug of an entry clears its dose', async () => {
  await launchWithDose();
  await press(/^Event log/);
  await press(/^Edit Fentanyl/);
  await press('Change what it was');
  await press('Ketamine');
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('');
});

test('a double tap on Back in the time step does not remove the entry', async () => {
  await launchWithDose();
  await press(/^Event log/);
  await press(/^Edit Fentanyl/);
  await press(/^Change time/);
  await doubleTap('Back', 'Remove');
  expect(screen.getByLabelText('Save changes')).toBeOnTheScreen();
});

test('a no-time dose added to a completed job is labelled in the report', async () => {
  const services = await openCompletedJob();
  await press('Drugs');
  await press('Ketamine');
  await press('No time');
  await press('Back');
  expect(await getSharedText(services)).toContain('No time Ketamine, dose 1 (entered afterwards)');
});

test('an end time before the last phase warns', async () => {
  await openCompletedJob();
  await press('Job end');
  await press(/^Change end time/);
  await pickTime('08:30');
  expect(screen.getByText('Earlier than activation')).toBeOnTheScreen();
});

test('a marker turned into a drug keeps its time', async () => {
  await openMarker();
  await press('Choose what it was');
  await press('Ketamine');
  await typeText('Dose (optional)', '80');
  await press('Save changes');
  expect(screen.getByLabelText(/^Edit Ketamine, dose 1, 10:07:00, 80 mg/)).toBeOnTheScreen();
});

test('a marker given a label keeps its time', async () => {
  await openMarker();
  await typeText('Label', 'Seizure');
  await press('Save changes');
  expect(screen.getByLabelText(/^Edit Marker, 10:07:00, Seizure/)).toBeOnTheScreen();
});

test('a completed job offers no Now', async () => {
  await openCompletedJob();
  await press('Drugs');
  await press('Ketamine');
  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test('a completed job cannot have its original entries undone', async () => {
  await openCompletedJob();
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

describe('Undo in a completed job', () => {
  async function removeDose() {
    await openCompletedJob();
    for (const name of [/^Event log/, /^Edit Fentanyl/, 'Remove', 'Back']) await press(name);
  }

  test('reverses what was done since Correct was opened', async () => {
    await removeDose();
    await press('Undo');
    await press(/^Event log/);
    expect(screen.getByLabelText(/^Edit Fentanyl/)).toBeOnTheScreen();
  });

  test('does not reach an earlier visit to Correct', async () => {
    await removeDose();
    await press('Back');
    await press('Correct');
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});

test('a dose added to a completed job is listed in Corrections', async () => {
  const services = await openCompletedJob();
  for (const name of ['Drugs', 'Morphine', 'No time', 'Back']) await press(name);
  expect(await getSharedText(services)).toMatch(/Added after the job ended\s+Now: Morphine/);
});

test('the event log names its job', async () => {
  await openCompletedJob();
  await press(/^Event log/);
  expect(screen.getByText('10 Jan 09:00 · Hospital handover')).toBeOnTheScreen();
});

test('a name that was edited out is not exported once it is erased', async () => {
  const activeJob = buildJob([buildEvent(MARKER, '09:30', { detail: 'Jo Bloggs' })]);
  const services = await launchApp(createStoredServices({ activeJob }));
  await press(/^Event log/);
  await press(/^Edit Marker/);
  await typeText('Label', 'Seizure');
  for (const name of ['Save changes', 'Erase text', 'Seizure', 'Erase', 'Back', 'Job', 'Report'])
    await press(name);
  expect(await getSharedText(services)).toMatch(
    /Was: Marker, text erased.*\s+Now: Marker, Seizure/,
  );
});

describe('Erase text', () => {
  const activeJob = buildJob([buildEvent(MARKER, '09:30', { detail: 'Jo “JB” "Bloggs"' })]);

  test('deletes the exported files that are still in the cache', async () => {
    const { fileSharing } = await launchApp(createStoredServices({ activeJob }));
    for (const name of ['Job', 'Report', 'Export spreadsheet', 'Back']) await press(name);
    expect(fileSharing.cachedFiles.size).toBe(1);
    for (const name of [/^Event log/, /^Edit Marker/, 'Erase text', 'Erase']) await press(name);
    expect(fileSharing.cachedFiles.size).toBe(0);
  });

  test('says that unreadable data also holds the text, and opens it for deletion', async () => {
    const services = createStoredServices({ activeJob });
    const quarantineKey = getQuarantineKey(DAMAGED_ENTRIES_KEY, 'id');
    services.storage.values.set(quarantineKey, JSON.stringify(activeJob.entries));
    await launchApp(services);
    for (const name of [/^Event log/, /^Edit Marker/, 'Erase text']) await press(name);
    expect(screen.getByText('Also in unreadable data')).toBeOnTheScreen();
    for (const name of ['Erase', 'Delete', 'Delete data']) await press(name);
    expect([...services.storage.values].join()).not.toContain('Bloggs');
  });
});

test('Job end lists a dose that a new end time leaves after the end', async () => {
  await openCompletedJob();
  await press('Job end');
  await press(/^Change end time/);
  await pickTime('09:10');
  await press('Use 09:10:00');
  expect(screen.getByText('Fentanyl, dose 1 · 09:15:00')).toBeOnTheScreen();
});

test('a correction to a completed job survives a restart while another job is active', async () => {
  const services = await openCompletedJob(buildJob());
  await press(/^At patient/);
  await pickTime('09:12');
  await press('Save 09:12:00');
  await relaunchApp(services);
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  await press('Jobs');
  expect(screen.getByLabelText(/^Hospital handover.*Patient reached/)).toBeOnTheScreen();
});

test('correcting the end time changes the total job time', async () => {
  const services = await openCompletedJob();
  await press('Job end');
  await press(/^Change end time/);
  await pickTime('09:30');
  await press('Use 09:30:00');
  await press('Save changes');
  await press('Back');
  expect(await getSharedText(services)).toContain('Total job time: 30:00');
});
