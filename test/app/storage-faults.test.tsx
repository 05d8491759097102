import { fireEvent, screen } from '@testing-library/react-native';

import { ACTIVE_STATE_KEY, SETTINGS_KEY } from '@/lib/storage/keys';

import { createFakeServices } from '../fakes/fake-services';
import {
  advanceTime,
  endJob,
  launchApp,
  press,
  relaunchApp,
  setAppState,
  startJob,
} from '../support/app-driver';
import { buildCompletedJob, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const NEWER_RECORD = '{"schemaVersion":99,"data":{"future":true}}';

async function stampWithFullStorage() {
  const services = await startJob();
  services.storage.shouldFail = (operation) => operation === 'write';
  await press('Next phase, Activation');
  return services;
}

function createServicesWithValue(key: string, rawValue: string) {
  const services = createFakeServices();
  services.storage.values.set(key, rawValue);
  return services;
}

describe('a slow or failed write', () => {
  test('an entry is not called saved until its write has finished', async () => {
    const services = await startJob();
    services.storage.setItem = () => new Promise(() => undefined);
    await press('Next phase, Activation');
    expect(screen.getByTestId('last-action-bar')).toHaveTextContent(/ActivationSaving/);
  });

  test('full storage keeps the entry on screen as Not saved', async () => {
    await stampWithFullStorage();
    expect(screen.getByLabelText(/^Event log. Activation, Not saved/)).toBeOnTheScreen();
  });

  test('full storage shows a toast with the likely cause', async () => {
    await stampWithFullStorage();
    expect(screen.getByTestId('toast')).toHaveTextContent(/Not saved.*Storage may be full/);
  });

  test.each([
    ['the next change', () => press('Mark')],
    ['a change of app state', () => setAppState('background')],
    ['a tap on the notice', () => press(/^Not saved/)],
  ])('the write is retried on %s', async (_trigger, retry) => {
    const services = await stampWithFullStorage();
    services.storage.shouldFail = () => false;
    await retry();
    await relaunchApp(services);
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
  });

  test('a job whose final write failed survives the next job and a restart', async () => {
    const services = await startJob();
    services.database.shouldFail = () => true;
    await endJob('Stand down');
    await press('Start Job');
    await press('Next phase, Activation');
    await relaunchApp(services);
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
    await press('Jobs');
    expect(screen.getAllByLabelText(/^Stand down, /)).toHaveLength(1);
  });
});

describe('an unreadable record', () => {
  test.each([ACTIVE_STATE_KEY, SETTINGS_KEY])(
    'truncated JSON in %s can be shared as it was found',
    async (key) => {
      const services = await launchApp(createServicesWithValue(key, '{"schemaVersion":1,"da'));
      await press(/^1 saved record cannot be read/);
      await press('Share data');
      expect(services.textSharing.shareText.mock.lastCall?.[1]).toBe('{"schemaVersion":1,"da');
    },
  );

  test('a damaged active state does not stop a new job from being saved', async () => {
    const services = await startJob(createServicesWithValue(ACTIVE_STATE_KEY, 'not JSON'));
    await press('Next phase, Activation');
    await relaunchApp(services);
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
  });

  test('a damaged record is still reported in Jobs after a restart', async () => {
    await relaunchApp(await launchApp(createServicesWithValue(ACTIVE_STATE_KEY, 'not JSON')));
    await press('Jobs');
    expect(screen.getByLabelText(/^1 saved record cannot be read/)).toBeOnTheScreen();
  });

  test('a failed read of the active job blocks Start Job, and Try again recovers the job', async () => {
    const services = createStoredServices({
      activeJob: buildJob([buildPhase('activation', '09:50')]),
    });
    services.storage.shouldFail = (operation, key) =>
      operation === 'read' && key === ACTIVE_STATE_KEY;
    await startJob(services);
    services.storage.shouldFail = () => false;
    await press('Try again');
    await press('Back');
    expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
  });

  test('an active state from a newer version is explained and left untouched', async () => {
    const services = await startJob(createServicesWithValue(ACTIVE_STATE_KEY, NEWER_RECORD));
    await setAppState('background');
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(services.storage.values.get(ACTIVE_STATE_KEY)).toBe(NEWER_RECORD);
  });

  test('setting aside a newer active state keeps its value and allows a new job', async () => {
    const services = await startJob(createServicesWithValue(ACTIVE_STATE_KEY, NEWER_RECORD));
    await press('Set aside');
    await press('Back');
    await press('Start Job');
    expect(screen.getByLabelText('Next phase, Activation')).toBeOnTheScreen();
    expect([...services.storage.values.values()]).toContain(NEWER_RECORD);
  });

  test.each([
    ['damaged', '{"schemaVersion":1,"data":{"id":'],
    ['newer', NEWER_RECORD],
  ])('every other job opens beside a %s one', async (_kind, rawValue) => {
    const services = createStoredServices({
      completedJobs: [buildCompletedJob([], '10:00', 'standDown')],
    });
    services.database.setRecord('other', rawValue);
    await launchApp(services);
    await press('Jobs');
    expect(screen.getByLabelText(/^1 saved record cannot be read/)).toBeOnTheScreen();
    await press(/^Stand down, /);
    expect(screen.getByLabelText('Share text')).toBeOnTheScreen();
  });

  test('a listed job that has since been damaged says that it cannot be read', async () => {
    const job = buildCompletedJob([], '10:00', 'standDown');
    const services = await launchApp(createStoredServices({ completedJobs: [job] }));
    await press('Jobs');
    services.database.setRecord(job.id, '{');
    await press(/^Stand down, /);
    expect(screen.getByText('This job cannot be read')).toBeOnTheScreen();
  });

  test('a failed listing is not shown as an empty history', async () => {
    const services = await launchApp();
    services.database.shouldFail = (operation) => operation === 'read';
    await press('Jobs');
    expect(screen.getByText('Jobs could not be read')).toBeOnTheScreen();
  });
});

test('nothing is shown or written until stored state has loaded', async () => {
  const services = createStoredServices({ activeJob: buildJob() });
  services.storage.getItem = () => new Promise(() => undefined);
  await launchApp(services);
  await setAppState('background');
  expect(screen.queryByLabelText('Start Job')).toBeNull();
  expect(services.storage.calls).toEqual([]);
});

test('50 fast taps across different buttons are all recorded', async () => {
  const services = await startJob();
  await press('Job');
  await press('Drugs');
  const drugs = ['Fentanyl', 'Ketamine', 'Rocuronium', 'TXA', 'Morphine'];
  for (const drug of Array.from({ length: 5 }, () => drugs).flat()) {
    fireEvent.press(screen.getByLabelText(new RegExp(`^${drug}`)));
    await advanceTime(75);
    fireEvent.press(screen.getByLabelText(/^Now/));
    await advanceTime(75);
  }
  await relaunchApp(services);
  await press('Job');
  await press('Drugs');
  expect(screen.getAllByText('×5')).toHaveLength(drugs.length);
});
