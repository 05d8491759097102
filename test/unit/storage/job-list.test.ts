import type { CompletedJob } from '@/lib/domain/job/job';
import { getMonthIndex } from '@/lib/domain/time/audit-period';
import { EMPTY_ACTIVE_STATE } from '@/lib/storage/active-state';
import type { JobFilter } from '@/lib/storage/job-list-query';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';
import { serializeRecord } from '@/lib/storage/record';
import { ACTIVE_STATE_RECORD } from '@/lib/storage/record-types';

import { buildCompletedJob, buildEvent, parseTime } from '../../support/job-builder';
import { createStoredServices } from '../../support/stored-services';
import { launchStores, waitForStorage } from '../../support/stores-driver';

function createJob(id: string, time: string, code: string, fields: Partial<CompletedJob> = {}) {
  return { ...buildCompletedJob([buildEvent(code, time)], time), id, ...fields };
}

// July's job started on 30 June in UTC.
const JOBS = [
  createJob('june', '2026-06-15T10:00', 'ketamine', { callSign: 'Medic 2' }),
  createJob('july', '2026-07-01T00:30', 'morphine', { callSign: 'Helimed', outcome: 'standDown' }),
  createJob('august', '2026-08-15T10:00', 'ketamine', { isSimulation: true }),
];
const JULY_START = parseTime('2026-07-01T00:30');
const JULY_INDEX = getMonthIndex(JULY_START);

function launchWithStoredJobs() {
  return launchStores(createStoredServices({ completedJobs: JOBS }));
}

function launchWithPendingJobs() {
  const services = createStoredServices({});
  const state = { ...EMPTY_ACTIVE_STATE, pendingJobs: JOBS };
  services.storage.values.set(ACTIVE_STATE_KEY, serializeRecord(ACTIVE_STATE_RECORD, state));
  services.database.shouldFail = (operation) => operation === 'write';
  return launchStores(services);
}

describe.each([
  ['stored', launchWithStoredJobs],
  ['pending', launchWithPendingJobs],
])('%s jobs', (_kind, launch) => {
  const cases: [JobFilter, string[]][] = [
    [{}, ['august', 'july', 'june']],
    [{ outcome: 'standDown' }, ['july']],
    [{ isSimulation: false }, ['july', 'june']],
    [{ callSign: 'Medic 2' }, ['june']],
    [{ searchTerms: ['ketam'] }, ['august', 'june']],
    [{ searchTerms: ['ketam', 'medic'] }, ['june']],
    [{ searchTerms: ['%'] }, []],
    [{ searchTerms: ['ket_mine'] }, []],
    [{ searchTerms: ["' OR 1 --\\"] }, []],
    [{ startedFromMs: JULY_START.epochMs }, ['august', 'july']],
    [{ startedBeforeMs: JULY_START.epochMs }, ['june']],
    [{ firstMonthIndex: JULY_INDEX, lastMonthIndex: JULY_INDEX }, ['july']],
    [{ jobIds: ['june', 'unknown'] }, ['june']],
    [{ jobIds: [] }, []],
    [{ isBackedUp: true }, []],
  ];

  test.each(cases)('that match %j are %j', async (filter, expectedIds) => {
    const { history } = await launch();
    expect((await history.listJobs(filter)).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('are counted by the same filter', async () => {
    expect(await (await launch()).history.countJobs({ searchTerms: ['ketam'] })).toBe(2);
  });

  test('are listed a page at a time', async () => {
    const { history } = await launch();
    expect(await history.listJobs({}, { offset: 1, limit: 1 })).toMatchObject([{ id: 'july' }]);
  });

  test('give their local months, newest first', async () => {
    expect(await (await launch()).history.listMonths()).toEqual(
      [1, 0, -1].map((step) => ({ monthIndex: JULY_INDEX + step, jobCount: 1 })),
    );
  });

  test('give their call signs in alphabetical order', async () => {
    expect(await (await launch()).history.listCallSigns()).toEqual(['Helimed', 'Medic 2']);
  });
});

test('a correction that the database lacks is listed once, with its new value', async () => {
  const { history, jobs, services } = await launchWithStoredJobs();
  await jobs.loadJob('june');
  services.database.shouldFail = (operation) => operation === 'write';
  jobs.updateJob('june', (job) => ({ ...job, reference: 'Corrected' }));
  expect(await history.listJobs({ jobIds: ['june'] })).toMatchObject([{ reference: 'Corrected' }]);
});

test('a damaged list row is rebuilt from its job', async () => {
  const { services, listJobIds } = await launchWithStoredJobs();
  services.database.query("UPDATE job_list SET summary = '{' WHERE id = 'july'");
  expect(await listJobIds()).toEqual(['august', 'july', 'june']);
});

test('a missing list row is rebuilt after the first listing', async () => {
  const { services, listJobIds } = await launchWithStoredJobs();
  services.database.query("DELETE FROM job_list WHERE id = 'july'");
  await listJobIds();
  await waitForStorage();
  expect(await listJobIds()).toEqual(['august', 'july', 'june']);
});

test('a job that was corrected after it was read for a backup is not marked as backed up', async () => {
  const { history, jobs } = await launchWithStoredJobs();
  const checkpoint = await history.getBackupCheckpoint();
  await jobs.loadJob('june');
  jobs.updateJob('june', (job) => ({ ...job, reference: 'Corrected' }));
  await waitForStorage();
  await history.markBackedUp(['june', 'july'], checkpoint);
  expect(await history.listJobs({ isBackedUp: true })).toMatchObject([{ id: 'july' }]);
});
