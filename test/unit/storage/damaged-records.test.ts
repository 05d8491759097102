import {
  ACTIVE_STATE_KEY,
  JOB_KEY_PREFIX,
  PRINTERS_KEY,
  SETTINGS_KEY,
  WATCH_KEY,
} from '@/lib/storage/keys';

import fixture from '../../fixtures/storage-format-1.json';
import { createServicesWithRecords, launchStores } from '../../support/stores-driver';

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
});
