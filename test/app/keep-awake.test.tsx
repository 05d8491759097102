import { endJob, launchApp, press, startJob } from '../support/app-driver';

let mockWakeLockCount = 0;

// As documented: the screen stays on for as long as the calling component is mounted.
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => (mockWakeLockCount -= 1);
    }, []),
}));

test('the screen may sleep with no job', async () => {
  await launchApp();
  expect(mockWakeLockCount).toBe(0);
});

test('the screen stays on from Start Job until the job ends', async () => {
  await startJob();
  expect(mockWakeLockCount).toBe(1);
  await endJob('Stand down');
  expect(mockWakeLockCount).toBe(0);
});

test('turning the setting off during a job lets the screen sleep', async () => {
  await startJob();
  await press('Settings');
  await press(/^Keep/);
  expect(mockWakeLockCount).toBe(0);
});
