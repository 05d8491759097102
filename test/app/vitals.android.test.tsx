import { screen } from '@testing-library/react-native';

import { launchApp, openPane, press, pressAndroidBack, setWindowSize } from '../support/app-driver';
import { buildJob, buildVitals } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

async function openEditForm() {
  await launchApp(createStoredServices({ activeJob: buildJob([buildVitals('09:55')]) }));
  await openPane('Vitals');
  await press(/^Edit vitals/);
}

test('back returns from the second step of the vitals form to the keypad', async () => {
  setWindowSize(360, 640);
  await openEditForm();
  await press('Oxygen, ACVPU');
  await pressAndroidBack();
  expect(screen.getByLabelText('Next')).toBeOnTheScreen();
});

test('back asks before it discards an edit to vitals', async () => {
  await openEditForm();
  await press('9');
  await pressAndroidBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
