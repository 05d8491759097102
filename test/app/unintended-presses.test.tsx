import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { openPane, startJob } from '../support/app-driver';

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

test('a keyboard activation of a button in a hidden pane logs nothing', async () => {
  await startJob();
  await openPane('Drugs');
  const shockButton = screen.getByLabelText('Shock', { includeHiddenElements: true });
  await act(async () => fireEvent(shockButton, 'click', { nativeEvent: {} }));
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});
