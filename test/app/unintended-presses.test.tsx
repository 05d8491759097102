import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { openPane, press, startJob } from '../support/app-driver';

test('a long-press that ends before the next render logs nothing', async () => {
  await startJob();
  await openPane('Arrest');
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.children.props['aria-label'] === 'Shock');
  await act(async () => {
    fireGestureHandler(detector?.props.gesture);
    fireEvent.press(screen.getByLabelText('Shock'));
  });
  expect(screen.getByLabelText('Choose time')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shock, ×1', { includeHiddenElements: true })).toBeNull();
});

test('a pane that is not displayed is hidden from screen readers', async () => {
  await startJob();
  await openPane('Arrest');
  await press('Drugs');
  expect(screen.queryByLabelText(/^Shock/)).toBeNull();
});

test('a pane shows the entries logged while it was hidden', async () => {
  await startJob();
  await openPane('Timings');
  await press('Arrest');
  await press('Dashboard');
  await press('Next phase, Activation');
  await openPane('Timings');
  expect(screen.getByLabelText(/^Activation.*10:00/)).toBeOnTheScreen();
});
