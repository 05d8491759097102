import { screen } from '@testing-library/react-native';

import * as fullReport from '@/lib/reports/full-report';

import { press, startJob } from '../support/app-driver';

async function crashReportScreen() {
  await startJob();
  await press('Next phase, Activation');
  await press('Job');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(fullReport, 'buildFullReport').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await press('Report');
}

afterEach(() => jest.restoreAllMocks());

test('a crashed screen says that the job is safe, and shows no raw error', async () => {
  await crashReportScreen();
  expect(screen.getByText(/^Your job is safe/)).toBeOnTheScreen();
  expect(screen.queryByText(/Injected/)).toBeNull();
});

test('Carry on returns to the running job', async () => {
  await crashReportScreen();
  await press('Carry on');
  expect(screen.getByLabelText('Next phase, Mobile')).toBeOnTheScreen();
});
