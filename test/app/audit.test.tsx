import { screen } from '@testing-library/react-native';

import { press } from '../support/app-driver';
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
    /20:00IQR 20:00 to 20:00From 1 job · 1 lacked the data/,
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
