import { screen } from '@testing-library/react-native';

import { setNoteText } from '@/lib/domain/job/notes';

import { advanceTime, getSharedText, launchApp, press, typeText } from '../support/app-driver';
import { buildCompletedJob, buildEvent, buildPhase } from '../support/job-builder';
import { openJobs, pressInOrder } from '../support/job-list-driver';
import { createStoredServices } from '../support/stored-services';

const OCTOBER_JOB = setNoteText(
  buildCompletedJob(
    [buildPhase('atPatient', '2026-10-03T09:00'), buildEvent('thoracotomy', '2026-10-03T09:04')],
    '2026-10-03T10:00',
    'lifeExtinct',
    {
      callSign: 'Helimed 99',
    },
  ),
  'mechanism',
  'Stabbed outside a café',
);
const JANUARY_JOB = buildCompletedJob(
  [buildPhase('atPatient', '08:00'), buildEvent('txa', '08:05')],
  '09:00',
  'handover',
  {
    callSign: 'Medic 1',
    reference: 'Team B',
  },
);
const JOBS = [OCTOBER_JOB, JANUARY_JOB];

async function searchJobs(query: string) {
  await typeText('Search drugs, events and notes', query);
  await advanceTime(0);
}

function getListedOutcomes() {
  return screen
    .queryAllByLabelText(/^(Hospital handover|Life extinct), /)
    .map(({ props }) => (props.accessibilityLabel as string).split(',')[0]);
}

test.each([
  ['CAFE  thoraco', 'Life extinct'],
  ['helimed99', 'Life extinct'],
  ['b team txa', 'Hospital handover'],
])('a search for "%s" lists only its job', async (query, expected) => {
  await openJobs(JOBS);
  await searchJobs(query);
  expect(getListedOutcomes()).toEqual([expected]);
});

test('a row shows the complaint and the key events', async () => {
  await openJobs(JOBS);
  expect(screen.getByLabelText(/Stabbed outside a café.*Thoracotomy$/)).toBeOnTheScreen();
});

test('a search is still there after opening a job', async () => {
  await openJobs(JOBS);
  await searchJobs('thoracotomy');
  await pressInOrder(/^Life extinct, /, 'Back');
  expect(getListedOutcomes()).toEqual(['Life extinct']);
});

test('a search with no match offers every job', async () => {
  await openJobs(JOBS);
  await searchJobs('zebra');
  await press('Show every job');
  expect(getListedOutcomes()).toHaveLength(2);
});

test('Month lists the jobs of the chosen month', async () => {
  await openJobs(JOBS);
  await pressInOrder('Month', 'October 2026, 1 job');
  expect(getListedOutcomes()).toEqual(['Life extinct']);
});

test('Call sign lists the jobs of the chosen call sign', async () => {
  await openJobs(JOBS);
  await pressInOrder('Call sign', 'Medic 1');
  expect(getListedOutcomes()).toEqual(['Hospital handover']);
});

test('Select all and Delete follow the search', async () => {
  const { database } = await openJobs(JOBS);
  await searchJobs('txa');
  await pressInOrder('Select', 'Select all', 'Delete', 'Delete 1 job');
  expect(database.getJobIds()).toEqual([OCTOBER_JOB.id]);
});

describe('retention', () => {
  const launchWithRetention = () =>
    launchApp(createStoredServices({ completedJobs: JOBS, settings: { retentionDays: 90 } }));

  test('deletes nothing unasked', async () => {
    const { database } = await launchWithRetention();
    await pressInOrder('Retention, 1 job older than 90 days', 'Back');
    expect(database.getJobIds()).toHaveLength(2);
  });

  test('opens the expired jobs selected for deletion', async () => {
    const { database } = await launchWithRetention();
    await pressInOrder('Retention, 1 job older than 90 days', 'Delete', 'Delete 1 job');
    expect(database.getJobIds()).toEqual([JANUARY_JOB.id]);
  });
});

describe('Compare', () => {
  test('shares the selected jobs side by side', async () => {
    const services = await openJobs(JOBS);
    await pressInOrder('Select', 'Select all', 'Compare');
    expect(await getSharedText(services)).toContain(
      '3 Oct 09:00 | Team B\nThoracotomy: 4:00 | —\nTXA: — | 5:00',
    );
  });

  test('says how many jobs it needs', async () => {
    await openJobs(JOBS);
    await pressInOrder('Select', /^Hospital handover/, 'Compare');
    expect(screen.getByText('Select 2 to 4 jobs to compare')).toBeOnTheScreen();
  });
});
