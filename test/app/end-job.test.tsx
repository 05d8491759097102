import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Settings } from '@/lib/domain/settings/settings';

import {
  doubleTap,
  endJob,
  getSharedText,
  launchApp,
  press,
  relaunchApp,
} from '../support/app-driver';
import { buildEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const AT_PATIENT = [buildPhase('activation', '09:40'), buildPhase('atPatient', '09:52')];

async function openEndJob(
  contents: EntryContent[],
  settings: Partial<Settings> = { confirmations: false },
) {
  const services = await launchApp(
    createStoredServices({ activeJob: buildJob(contents), settings }),
  );
  await press('Job');
  await press('End job');
  return services;
}

test('ending a job asks first when confirmations are on', async () => {
  await openEndJob(AT_PATIENT, { confirmations: true });
  await press('Life extinct');
  expect(screen.getByText('End as life extinct?')).toBeOnTheScreen();
});

test('a complete job ends without a question when confirmations are off', async () => {
  await openEndJob(AT_PATIENT);
  await press('Stand down');
  expect(screen.getByLabelText('Start Job')).toBeOnTheScreen();
});

test('missing required timings are listed even when confirmations are off', async () => {
  await openEndJob([], { confirmations: false, requiredTimings: ['activation', 'mobile'] });
  await press('Stand down');
  expect(screen.getByText('Activation, Mobile')).toBeOnTheScreen();
});

test('missing required notes are listed even when confirmations are off', async () => {
  const notes = [
    { headingId: 'age', title: 'Age', atmistSection: null, isRequired: true, text: ' ' },
  ];
  await launchApp(
    createStoredServices({
      activeJob: buildJob(AT_PATIENT, { notes }),
      settings: { confirmations: false },
    }),
  );
  await press('Job');
  await press('End job');
  await press('Stand down');
  expect(screen.getByText('Required notes missing')).toBeOnTheScreen();
});

test('a handover without at patient warns how the job will be listed', async () => {
  await openEndJob([buildPhase('activation', '09:40')]);
  await press('Hospital handover');
  expect(screen.getByText(/listed as “Patient not reached”/)).toBeOnTheScreen();
});

test('End job lists unlabelled markers', async () => {
  await openEndJob([
    ...AT_PATIENT,
    buildEvent(MARKER, '09:55'),
    buildEvent(MARKER, '09:56', { detail: 'Seizure' }),
  ]);
  await press('Stand down');
  expect(screen.getByText('09:55:00')).toBeOnTheScreen();
});

test('End job points out a missing ROSC or TOR', async () => {
  await openEndJob([...AT_PATIENT, buildEvent(ARREST_EVENTS.cprStart, '09:55')]);
  await press('Life extinct');
  expect(screen.getByText('No ROSC or TOR closes the arrest')).toBeOnTheScreen();
});

test('End job points out vitals that were typed and not saved', async () => {
  await openEndJob(AT_PATIENT);
  for (const name of ['Close', 'Vitals', 'New vitals', '9', /^Close/, 'End job', 'Stand down'])
    await press(name);
  expect(screen.getByText('Vitals not saved')).toBeOnTheScreen();
});

test('ending as a handover opens the handover', async () => {
  const services = await openEndJob(AT_PATIENT);
  await press('Hospital handover');
  expect(await getSharedText(services)).toContain('ATMIST handover');
});

test('discarding asks even when confirmations are off', async () => {
  await openEndJob([]);
  await press(/Discard/);
  expect(screen.getByText('Discard this job?')).toBeOnTheScreen();
});

test('a double tap on Discard does not confirm it', async () => {
  await openEndJob(AT_PATIENT);
  await doubleTap(/Discard/, 'Discard job');
  expect(screen.getByText('Discard this job?')).toBeOnTheScreen();
});

test('a discarded job is in neither the Dashboard nor Jobs after a restart', async () => {
  const services = await openEndJob(AT_PATIENT);
  await press(/Discard/);
  await press('Discard job');
  await relaunchApp(services);
  expect(screen.getByLabelText('Start Job')).toBeOnTheScreen();
  await press('Jobs');
  expect(screen.getByText('No completed jobs yet.')).toBeOnTheScreen();
});

test('a simulation is marked on the job screen', async () => {
  await launchApp();
  await press(/^Simulation/);
  await press('Start Job');
  await press('Job');
  expect(screen.getByText('SIMULATION')).toBeOnTheScreen();
});

test('Simulation is off again after a simulated job', async () => {
  await launchApp();
  await press(/^Simulation/);
  await press('Start Job');
  await endJob('Stand down');
  expect(screen.getByRole('switch', { name: /^Simulation/ })).not.toBeChecked();
});
