import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import type { Settings } from '@/lib/domain/settings/settings';

import {
  doubleTap,
  endJob,
  getSharedText,
  launchApp,
  pickTime,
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

test('End job lists a dose in the future even when confirmations are off', async () => {
  await openEndJob([...AT_PATIENT, buildEvent('morphine', '11:29')]);
  await press('Hospital handover');
  expect(screen.getByText('Times in the future')).toBeOnTheScreen();
});

test('End job points out that a watch used in the job is out of range', async () => {
  const activeJob = buildJob(AT_PATIENT, { watchEventIds: ['tap'] });
  const services = createStoredServices({ activeJob, settings: { confirmations: false } });
  services.watchTransport.link.setState({ isPaired: true, isOutOfRange: true });
  await launchApp(services);
  for (const name of ['Job', 'End job', 'Hospital handover']) await press(name);
  expect(screen.getByText('The watch is out of range or asleep')).toBeOnTheScreen();
});

test('Not conveyed needs a reason', async () => {
  await openEndJob(AT_PATIENT);
  await press('Not conveyed');
  expect(screen.getByLabelText('End job')).toBeDisabled();
});

test('a job ended as Not conveyed keeps its reason', async () => {
  await openEndJob(AT_PATIENT);
  for (const name of ['Not conveyed', 'Refused', 'End job', /^Not conveyed/, 'Correct', 'Job end'])
    await press(name);
  expect(screen.getByLabelText('Refused')).toBeChecked();
});

test('Life extinct keeps a chosen time of recognition', async () => {
  await openEndJob(AT_PATIENT);
  await press('Life extinct');
  await press('Choose time');
  await pickTime('09:58');
  for (const name of ['Use 09:58:00', 'End job', /^Life extinct/, 'Correct', 'Job end'])
    await press(name);
  expect(screen.getByLabelText('At 09:58:00')).toBeChecked();
});

test('Life extinct offers the time of TOR, and does not assume it', async () => {
  await openEndJob([...AT_PATIENT, buildEvent(ARREST_EVENTS.tor, '09:57')]);
  await press('Life extinct');
  expect(screen.getByLabelText('At TOR 09:57:00')).not.toBeChecked();
});

describe('a job ended by mistake', () => {
  async function endAndResume() {
    const services = await openEndJob(AT_PATIENT);
    for (const name of ['Stand down', 'Job', /Resume$/, 'Resume job']) await press(name);
    return services;
  }

  test('is active again after Resume and a restart', async () => {
    await relaunchApp(await endAndResume());
    expect(screen.getByLabelText('Next phase, Leaving scene')).toBeOnTheScreen();
  });

  test('lists its former end as a correction', async () => {
    const services = await endAndResume();
    await press('Report');
    expect(await getSharedText(services)).toMatch(/Job resumed\s+Was: Job end, stand down/);
  });

  test('cannot be resumed while another job is active', async () => {
    await openEndJob(AT_PATIENT);
    for (const name of ['Stand down', 'Start Job', 'Jobs', /^Stand down, /, 'Correct', 'Job end'])
      await press(name);
    expect(screen.queryByLabelText(/Resume$/)).toBeNull();
  });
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
