import { act, screen } from '@testing-library/react-native';

import { hideErrorToast } from '@/hooks/use-error-toast';
import { MINUTE_MS } from '@/lib/domain/time/timestamp';
import {
  ACTIVE_STATE_KEY,
  DAMAGED_ENTRIES_KEY,
  getQuarantineKey,
  SETTINGS_KEY,
} from '@/lib/storage/keys';

import { createFakeServices } from '../fakes/fake-services';
import {
  advanceTime,
  endJob,
  launchApp,
  press,
  relaunchApp,
  startJob,
} from '../support/app-driver';
import { createFormat1Records } from '../support/format-1-jobs';
import { buildCompletedJob, buildEvent, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';
import { createServicesWithRecords } from '../support/stores-driver';

const ACTIVE_JOB = buildJob([buildPhase('activation', '09:50'), buildPhase('mobile', '09:52')]);

describe('with the app untouched', () => {
  async function stampWithFullStorage() {
    const services = await launchApp();
    services.storage.shouldFail = (operation) => operation === 'write';
    await press('Start Job');
    await press('Next phase, Activation');
    await advanceTime(2 * MINUTE_MS);
    return services;
  }

  test('a job is saved within 30 seconds of storage recovering', async () => {
    const services = await stampWithFullStorage();
    services.storage.shouldFail = () => false;
    await advanceTime(30_000);
    await relaunchApp(services);
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
  });

  test('Not saved disappears once the retry has succeeded', async () => {
    const services = await stampWithFullStorage();
    services.storage.shouldFail = () => false;
    await advanceTime(30_000);
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  test('retries slow to two a minute', async () => {
    const { storage } = await stampWithFullStorage();
    storage.calls.length = 0;
    await advanceTime(MINUTE_MS);
    expect(storage.calls.filter(({ key }) => key === ACTIVE_STATE_KEY)).toHaveLength(2);
  });

  test('a running job whose first read failed opens by itself', async () => {
    const services = createStoredServices({ activeJob: ACTIVE_JOB });
    services.storage.shouldFail = (_operation, key) => key === ACTIVE_STATE_KEY;
    await launchApp(services);
    services.storage.shouldFail = () => false;
    await advanceTime(2000);
    expect(screen.getByLabelText('Next phase, On scene')).toBeOnTheScreen();
  });
});

test('a database that cannot be opened does not call a saved job Not saved', async () => {
  const services = createFakeServices();
  services.database.shouldFail = () => true;
  await startJob(services);
  await endJob('Stand down');
  expect(screen.getByLabelText(/^Job history not updated, Your jobs are saved/)).toBeOnTheScreen();
});

test('a running job that can never be read can be deleted, and another started', async () => {
  const services = createStoredServices({ activeJob: ACTIVE_JOB });
  services.storage.shouldFail = (operation, key) =>
    operation === 'read' && key === ACTIVE_STATE_KEY;
  await launchApp(services);
  for (const name of [/^1 saved record/, 'Delete', 'Delete data', 'Back', 'Start Job'])
    await press(name);
  expect(screen.getByLabelText('Next phase, Activation')).toBeOnTheScreen();
});

test('unreadable settings do not make recording a job need authentication', async () => {
  const services = createFakeServices();
  services.storage.shouldFail = (operation, key) => operation === 'read' && key === SETTINGS_KEY;
  await startJob(services);
  await press('Next phase, Activation');
  expect(screen.getByTestId('last-action-bar')).toHaveTextContent(/ActivationSaved/);
});

describe('a damaged entry in the running job', () => {
  function launchWithDamagedStamp() {
    const services = createStoredServices({ activeJob: ACTIVE_JOB });
    const { values } = services.storage;
    values.set(ACTIVE_STATE_KEY, values.get(ACTIVE_STATE_KEY)!.replace('"mobile"', '"mob1le"'));
    return launchApp(services);
  }

  test('leaves the job running without it', async () => {
    await launchWithDamagedStamp();
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
  });

  test('is still reported on the Dashboard after a relaunch', async () => {
    await relaunchApp(await launchWithDamagedStamp());
    expect(screen.getByText('Part of a job is missing')).toBeOnTheScreen();
  });
});

test.each([
  [false, 1],
  [true, 0],
])('with the app lock on: %s, %i cards name a damaged drug', async (isAppLockOn, cardCount) => {
  const services = createStoredServices({ settings: { isAppLockOn } });
  const rawValue = JSON.stringify(buildEvent('txa', '10:05'));
  services.storage.values.set(getQuarantineKey(DAMAGED_ENTRIES_KEY, 'id'), rawValue);
  await launchApp(services);
  await press(/^1 saved record/);
  expect(screen.queryAllByText(/It mentions TXA/)).toHaveLength(cardCount);
});

test('the card of an unreadable job shows the date from its list row', async () => {
  const job = buildCompletedJob([buildPhase('activation', '07:15')], '08:00', 'standDown');
  const services = createStoredServices({ completedJobs: [job] });
  services.database.setRecord(job.id, '{');
  await launchApp(services);
  for (const name of ['Jobs', /^Stand down, /, 'See what you can do']) await press(name);
  expect(screen.getByText('Sun 10 Jan 2027 · 07:15')).toBeOnTheScreen();
});

describe('the move of a long format 1 history', () => {
  function launchWithSlowDatabase() {
    const services = createServicesWithRecords(createFormat1Records(100));
    services.database.delayRead = () => new Promise((resolve) => setTimeout(resolve, 1000));
    return launchApp(services);
  }

  test('shows its progress', async () => {
    await launchWithSlowDatabase();
    await advanceTime(2000);
    expect(screen.getByText(/^20 of 100 jobs/)).toBeOnTheScreen();
  });

  test('does not delay recording', async () => {
    await launchWithSlowDatabase();
    await press('Start Job');
    await press('Next phase, Activation');
    expect(screen.getByTestId('last-action-bar')).toHaveTextContent(/ActivationSaved/);
  });
});

test('a setting that cannot be saved says so, also after an earlier toast was dismissed', async () => {
  const { storage } = await launchApp();
  storage.shouldFail = (operation) => operation === 'write';
  await press('Settings');
  await press(/^Keep screen awake/);
  act(hideErrorToast);
  await press(/^Confirmation prompts/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Not saved/);
});
