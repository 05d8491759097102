import { screen } from '@testing-library/react-native';

import { openPane, press, relaunchApp, startJob } from '../support/app-driver';

const HIDDEN = { includeHiddenElements: true };

test('starting a job mounts its panes before the Job tab is opened', async () => {
  await startJob();
  expect(screen.getByLabelText('Shock', HIDDEN)).toBeTruthy();
});

test('launching into an active job mounts its panes before the Job tab is opened', async () => {
  await relaunchApp(await startJob());
  expect(screen.getByLabelText('Shock', HIDDEN)).toBeTruthy();
});

test('a preloaded pane is hidden from screen readers', async () => {
  await startJob();
  await press('Job');
  expect(screen.queryByLabelText('Shock')).toBeNull();
});

test('a preloaded pane shows the entries logged while it was hidden', async () => {
  await startJob();
  await openPane('Arrest');
  await press('Adrenaline (arrest)');
  await press('Drugs');
  expect(screen.getByLabelText('Adrenaline (arrest), ×1')).toBeOnTheScreen();
});

test('a report view shows the entries logged while it was hidden', async () => {
  await startJob();
  await openPane('Notes');
  await press('Handover');
  await press('Back');
  await openPane('Arrest');
  await press('Shock');
  await press('Report');
  await press('Handover');
  expect(screen.getByText(/Shock/)).toBeOnTheScreen();
});
