import { screen } from '@testing-library/react-native';

import * as arrestTimes from '@/lib/domain/arrest/arrest-times';
import * as fullReport from '@/lib/reports/full-report';

import { openPane, press, startJob } from '../support/app-driver';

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

describe('a pane that fails while it is preloaded', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(arrestTimes, 'getArrestFigureKeys').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await startJob();
  });

  test('leaves the other panes usable', async () => {
    await openPane('Drugs');
    expect(screen.getByLabelText('Fentanyl')).toBeOnTheScreen();
  });

  test('shows the recovery screen when it is opened', async () => {
    await openPane('Arrest');
    expect(screen.getByText(/^Your job is safe/)).toBeOnTheScreen();
  });
});
