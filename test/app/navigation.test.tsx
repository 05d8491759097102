import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  endJob,
  openPane,
  press,
  pressAndroidBack,
  startJob,
} from '../support/app-driver';

async function swipeFromEdge(translationX = 150) {
  act(() => fireGestureHandler(getByGestureTestId('edge-swipe'), [{ translationX }]));
  await advanceTime(600);
}

const SYSTEM_BACK = Platform.OS === 'ios' ? () => swipeFromEdge() : pressAndroidBack;

async function openHandoverFromCorrect() {
  await startJob();
  await endJob('Stand down');
  await press('Jobs');
  await press(/^Stand down.+Patient not reached/);
  await press('Correct');
  await press('Notes');
  await press('Handover');
}

describe.each([
  ['the header’s Back', () => press('Back')],
  ['the system’s back action', SYSTEM_BACK],
])('%s', (_name, goBack) => {
  test('returns from a corrected job’s handover, through Correct, to its report', async () => {
    await openHandoverFromCorrect();
    await goBack();
    await goBack();
    expect(screen.getByRole('tab', { name: 'Report' })).toBeSelected();
  });

  test('returns to the pane that was open', async () => {
    await startJob();
    await openPane('Arrest');
    await press('Report');
    await goBack();
    expect(screen.getByRole('tab', { name: 'Arrest' })).toBeSelected();
  });
});

test('the system’s back action asks before it discards edited vitals', async () => {
  await startJob();
  await openPane('Vitals');
  await press('New vitals');
  await press('9');
  await press(/^Save/);
  await press(/^Event log/);
  await press(/^Edit Vitals/);
  await press('8');
  await SYSTEM_BACK();
  expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});

test('a closed sub-screen is unmounted', async () => {
  await startJob();
  await press('Job');
  await press('Report');
  await press('Back');
  expect(screen.queryByLabelText('Share text', { includeHiddenElements: true })).toBeNull();
});

test('starting a job mounts nothing of the Job tab', async () => {
  await startJob();
  expect(screen.queryByLabelText('Job panes', { includeHiddenElements: true })).toBeNull();
});
