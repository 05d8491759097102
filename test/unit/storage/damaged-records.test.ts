import {
  ACTIVE_STATE_KEY,
  JOB_KEY_PREFIX,
  PRINTERS_KEY,
  SETTINGS_KEY,
  WATCH_KEY,
} from '@/lib/storage/keys';

import fixture from '../../fixtures/storage-format-1.json';
import {
  createServicesWithRecords,
  launchStores,
  relaunchStores,
} from '../../support/stores-driver';

const LAUNCH_KEYS = [ACTIVE_STATE_KEY, SETTINGS_KEY, PRINTERS_KEY, WATCH_KEY];
const SHARD_KEY = 'summaries:2026-10';
const JOB_KEY = Object.keys(fixture.phone).find((key) => key.startsWith(JOB_KEY_PREFIX))!;
const JOB_ID = JOB_KEY.slice(JOB_KEY_PREFIX.length);

const DAMAGED_VALUES = {
  truncated: '{"schemaVersion":1,"data":{"id":"',
  empty: '',
  'schema-violating': '{"schemaVersion":1,"data":42}',
  'newer-version': '{"schemaVersion":99,"data":{}}',
};

async function openWithValue(damagedKey: string, rawValue: string) {
  const services = createServicesWithRecords({ ...fixture.phone, [damagedKey]: rawValue });
  const stores = await launchStores(services);
  const summaries = await stores.history.listJobs();
  const jobResult = await stores.jobs.readJob(JOB_ID);
  await stores.retryWrites();
  await stores.jobs.syncDatabase();
  const records = services.database.query('SELECT record FROM jobs').map(({ record }) => record);
  return {
    stores,
    storedValues: [...services.storage.values.values(), ...records],
    summaries,
    jobResult,
  };
}

async function isLocked({ appLock, services }: Awaited<ReturnType<typeof launchStores>>) {
  services.deviceLock.authenticate.mockResolvedValue('failed');
  return !(await appLock.unlock());
}

describe.each(Object.entries(DAMAGED_VALUES))('%s value', (_kind, rawValue) => {
  test.each([...LAUNCH_KEYS, JOB_KEY])('in %s is kept in storage', async (key) => {
    const { storedValues } = await openWithValue(key, rawValue);
    expect(storedValues).toContain(rawValue);
  });

  test.each([...LAUNCH_KEYS, JOB_KEY])('in %s is reported', async (key) => {
    const { stores } = await openWithValue(key, rawValue);
    expect(stores.storageStatus.getState().unreadableRecords).toContainEqual(
      expect.objectContaining({ rawValue }),
    );
  });

  test.each([...LAUNCH_KEYS, SHARD_KEY])(
    'in %s leaves the completed job listed and readable',
    async (key) => {
      const { summaries, jobResult } = await openWithValue(key, rawValue);
      expect(summaries.map(({ id }) => id)).toContain(JOB_ID);
      expect(jobResult.status).toBe('valid');
    },
  );

  test('in settings turns the app lock on, also after a relaunch', async () => {
    const { stores } = await openWithValue(SETTINGS_KEY, rawValue);
    expect(await isLocked(stores)).toBe(true);
    expect(await isLocked(await relaunchStores(stores))).toBe(true);
  });
});

describe('settings whose read fails', () => {
  function launchWithFailingRead() {
    const services = createServicesWithRecords(fixture.phone);
    services.storage.shouldFail = (operation, key) => operation === 'read' && key === SETTINGS_KEY;
    return launchStores(services);
  }

  test('turn the app lock on', async () => {
    expect(await isLocked(await launchWithFailingRead())).toBe(true);
  });

  test('leave the app lock on when they are deleted', async () => {
    const stores = await launchWithFailingRead();
    await stores.settings.forceLoad();
    expect(await isLocked(stores)).toBe(true);
  });

  test('turn the app lock off again once they are read', async () => {
    const stores = await launchWithFailingRead();
    stores.services.storage.shouldFail = () => false;
    await stores.retryRead(SETTINGS_KEY);
    expect(await isLocked(stores)).toBe(false);
  });

  test('do not lock out a device that has no passcode', async () => {
    const { appLock, services } = await launchWithFailingRead();
    services.deviceLock.authenticate.mockResolvedValue('noPasscode');
    expect(await appLock.unlock()).toBe(true);
  });
});
