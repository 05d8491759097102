import { screen } from '@testing-library/react-native';

import { advanceTime, press, setClock } from '../support/app-driver';
import { buildCompletedJob, buildEvent, buildPhase } from '../support/job-builder';
import {
  getSharedJobIds,
  LAST_YEAR_JOB,
  openJobs,
  pressInOrder,
  STAND_DOWN_JOB,
} from '../support/job-list-driver';

test('a statistic shows its job count and its missing count', async () => {
  await openJobs();
  await press('Audit');
  expect(screen.getByTestId('statistics-Scene time')).toHaveTextContent(
    /20:00From 1 job · 1 lacked the data/,
  );
});

test('simulations are excluded until the user switches to them', async () => {
  await openJobs();
  await press('Audit');
  expect(screen.getByTestId('chart-drugs')).toHaveTextContent(/^TXA1 dose in 1 jobFrom/);
  await press(/^Simulations only/);
  expect(screen.getByTestId('chart-drugs')).toHaveTextContent(/^Ketamine1 dose in 1 jobFrom/);
});

test('the audit sheet has the jobs of the chosen period', async () => {
  const services = await openJobs();
  await pressInOrder('Audit', 'Earlier period', 'Export audit sheet');
  expect(getSharedJobIds(services)).toEqual([LAST_YEAR_JOB.id]);
});

test('an unreadable job is reported', async () => {
  const { database } = await openJobs();
  database.setRecord(STAND_DOWN_JOB.id, '{');
  await press('Audit');
  expect(screen.getByText('1 job could not be read')).toBeOnTheScreen();
});

test('a period without jobs shows the empty state, with export disabled', async () => {
  await openJobs([LAST_YEAR_JOB]);
  await press('Audit');
  expect(screen.getByText('No jobs in this period')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export audit sheet')).toBeDisabled();
});

test('a 999 call at 13:56 and an induction at 14:42 give 46:00', async () => {
  const contents = [
    buildPhase('emergencyCall', '2027-01-09T13:56'),
    buildPhase('activation', '2027-01-09T14:06'),
    buildEvent('phea-induction', '2027-01-09T14:42'),
  ];
  await openJobs([buildCompletedJob(contents, '2027-01-09T15:30')]);
  await press('Audit');
  expect(screen.getByLabelText('999 call to PHEA induction, 46:00, From 1 job')).toBeOnTheScreen();
});

test('the audit follows the calendar into a new month', async () => {
  await openJobs();
  await press('Audit');
  setClock('2027-02-01T08:00');
  await advanceTime(1000);
  expect(screen.getByText('February 2027 · 0 jobs')).toBeOnTheScreen();
});

test('a call sign limits the audit sheet to its jobs', async () => {
  const jobs = ['Medic 1', 'Medic 2'].map((callSign) =>
    buildCompletedJob([buildPhase('activation', '07:00')], '08:00', 'handover', { callSign }),
  );
  const services = await openJobs(jobs);
  await pressInOrder('Audit', 'Call sign', 'Medic 2', 'Export audit sheet');
  expect(getSharedJobIds(services)).toEqual([jobs[1].id]);
});

test('tapping a count lists its jobs', async () => {
  await openJobs();
  await pressInOrder('Audit', 'TXA, 1 dose in 1 job');
  expect(screen.getByLabelText(/^Hospital handover, /)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Stand down, /)).toBeNull();
});
