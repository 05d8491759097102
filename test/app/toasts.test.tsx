import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, press, startJob } from '../support/app-driver';

const TOAST_LABEL = /^Dismiss, Could not share/;

async function failToShare({ textSharing }: Awaited<ReturnType<typeof launchApp>>) {
  textSharing.shareText.mockRejectedValue(new Error('Injected share failure'));
  await press('Share text');
}

async function showToastDuringJob() {
  const services = await startJob();
  await press('Job');
  await press('Report');
  await failToShare(services);
}

test('touching a toast dismisses it', async () => {
  await showToastDuringJob();
  await press(TOAST_LABEL);
  expect(screen.queryByLabelText(TOAST_LABEL)).toBeNull();
});

test('during a job a toast stays until it is touched', async () => {
  await showToastDuringJob();
  await advanceTime(20_000);
  expect(screen.getByLabelText(TOAST_LABEL)).toBeOnTheScreen();
});

test('the screen starts below a toast', async () => {
  await showToastDuringJob();
  fireEvent(screen.getByTestId('toast'), 'layout', { nativeEvent: { layout: { height: 72 } } });
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 72 });
});
