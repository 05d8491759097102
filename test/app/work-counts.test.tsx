import { act } from '@testing-library/react-native';

import { createPastJob, createRunningJob } from '@/dev/samples/sample-jobs';
import type { SampleScenario } from '@/dev/samples/sample-scripts';
import { ACTIVE_STATE_KEY } from '@/lib/storage/keys';

import { createFakeServices } from '../fakes/fake-services';
import { advanceTime, launchApp, openPane, press } from '../support/app-driver';
import { trackRenders } from '../support/render-tracker';
import { createStoredServices } from '../support/stored-services';

function launchRunningJob(scenario: SampleScenario, storedJobCount = 0) {
  const sampleServices = createFakeServices();
  return launchApp(
    createStoredServices({
      activeJob: createRunningJob(sampleServices, { scenario }),
      completedJobs: Array.from({ length: storedJobCount }, (_, index) =>
        createPastJob(sampleServices, index),
      ),
      settings: { alertMinutes: 0 },
    }),
  );
}

function trackTick() {
  return trackRenders(() => advanceTime(1000));
}

describe('a clock tick', () => {
  test('on the Dashboard renders only the stopwatch, time since call and time since vitals', async () => {
    await launchRunningJob('trauma');
    expect(await trackTick()).toEqual(Array(3).fill('ClockText'));
  });

  test('on Drugs renders only the stopwatch and the three used buttons’ times', async () => {
    await launchRunningJob('trauma');
    await openPane('Drugs');
    expect(await trackTick()).toEqual(Array(4).fill('ClockText'));
  });

  test('renders nothing on hidden tabs', async () => {
    await launchRunningJob('trauma');
    await openPane('Drugs');
    await press('Jobs');
    expect(await trackTick()).toEqual([]);
  });
});

test('the end of a tap’s write renders only the bar’s status text', async () => {
  const { storage } = await launchRunningJob('trauma');
  await openPane('Arrest');
  let finishWrite = () => {};
  storage.setItem = () => new Promise((resolve) => (finishWrite = resolve));
  await press('Shock');
  expect(await trackRenders(() => act(async () => finishWrite()))).toEqual(['StatusText']);
});

describe('with 5,000 stored jobs', () => {
  test('launch makes the same storage calls as with none', async () => {
    const withoutHistory = await launchRunningJob('trauma');
    const withHistory = await launchRunningJob('trauma', 5000);
    expect(withHistory.storage.calls).toEqual(withoutHistory.storage.calls);
  });

  test('logging an event makes one storage call', async () => {
    const { storage } = await launchRunningJob('trauma', 5000);
    storage.calls = [];
    await press('Mark');
    expect(storage.calls).toEqual([{ operation: 'write', key: ACTIVE_STATE_KEY }]);
  });

  test('logging an event writes as many characters as with none', async () => {
    async function getWriteLength(storedJobCount: number) {
      const { storage } = await launchRunningJob('trauma', storedJobCount);
      await press('Mark');
      return storage.values.get(ACTIVE_STATE_KEY)?.length;
    }
    expect(await getWriteLength(5000)).toBe(await getWriteLength(0));
  });
});
