import { screen } from '@testing-library/react-native';

import { press, pressAndroidBack, setWindowSize } from '../support/app-driver';
import { openEditForm } from '../support/vitals-driver';

test('back returns from the second step of the vitals form to the keypad', async () => {
  setWindowSize(360, 640);
  await openEditForm();
  await press('Oxygen, ACVPU');
  await pressAndroidBack();
  expect(screen.getByLabelText('Next')).toBeOnTheScreen();
});

test('back asks before it discards an edit to vitals', async () => {
  await openEditForm();
  await press('Oxygen');
  await pressAndroidBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
