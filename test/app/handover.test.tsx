import { screen } from '@testing-library/react-native';

import type { ActiveJob } from '@/lib/domain/job/job';

import {
  advanceTime,
  getSharedText,
  launchApp,
  press,
  relaunchApp,
  setClock,
} from '../support/app-driver';
import { buildEvent, buildJob, buildPhase, buildVitals } from '../support/job-builder';
import { pressInOrder } from '../support/job-list-driver';
import { createStoredServices } from '../support/stored-services';

async function openHandover(activeJob: ActiveJob = buildJob()) {
  const services = await launchApp(createStoredServices({ activeJob }));
  await pressInOrder('Job', 'Report', 'Handover');
  return services;
}

function getDocument() {
  return screen.getByTestId('report-document');
}

test('an ETA takes two taps, and is shared', async () => {
  const services = await openHandover();
  await pressInOrder('ETA', '15 min');
  expect(await getSharedText(services)).toContain('ETA 10:15');
});

test('the ETA is kept across a restart', async () => {
  const services = await openHandover();
  await pressInOrder('ETA', '15 min');
  await relaunchApp(services);
  await pressInOrder('Job', 'Report', 'Handover');
  expect(screen.getByText('ETA 10:15')).toBeOnTheScreen();
});

test('the ETA can be cleared', async () => {
  await openHandover();
  await pressInOrder('ETA', '15 min', 'ETA', 'Clear ETA');
  expect(getDocument()).not.toHaveTextContent(/ETA/);
});

test('the times since the incident and the tourniquet stay current', async () => {
  await openHandover(
    buildJob([buildPhase('incident', '09:00'), buildEvent('tourniquet-on', '09:30')]),
  );
  setClock('10:14:59');
  await advanceTime(1000);
  expect(getDocument()).toHaveTextContent(/1\sh 15\smin ago.*Tourniquet on for 45\smin/);
});

test("the first set's readings that have no column are on the screen", async () => {
  await openHandover(
    buildJob([buildVitals('09:40', { painScore: 9 }), buildVitals('09:55', { painScore: 3 })]),
  );
  expect(getDocument()).toHaveTextContent(/pain\s3\/10.*09:40.*pain\s9\/10/);
});

test('a job whose write has failed reads "Not saved"', async () => {
  const { storage } = await openHandover();
  storage.shouldFail = (operation) => operation === 'write';
  await pressInOrder('ETA', '15 min');
  expect(getDocument()).toHaveTextContent(/Not saved/);
});

test("a simulation is marked in the shared text's title", async () => {
  const { textSharing } = await openHandover(buildJob([], { isSimulation: true }));
  await press('Share text');
  expect(textSharing.shareText.mock.lastCall?.[0]).toBe('SIMULATION: ATMIST handover');
});
