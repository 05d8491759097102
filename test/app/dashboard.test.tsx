import { screen } from '@testing-library/react-native';

import { createRunningJob } from '@/dev/samples/sample-jobs';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';

import { createFakeServices } from '../fakes/fake-services';
import {
  advanceTime,
  launchApp,
  openPane,
  pickTime,
  press,
  setClock,
  startJob,
} from '../support/app-driver';
import {
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
} from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

function launchJob(contents: EntryContent[]) {
  return launchApp(createStoredServices({ activeJob: buildJob(contents) }));
}

describe('Cardiac arrest', () => {
  test('the first shock takes two taps from launch', async () => {
    await launchApp();
    await press(/^Cardiac arrest/);
    await press('Shock');
    expect(screen.getByLabelText('Shock, ×1')).toBeOnTheScreen();
  });

  test('opens Arrest from the Job tab too', async () => {
    await launchApp();
    await press('Job');
    await press(/^Cardiac arrest/);
    expect(screen.getByLabelText('Shock')).toBeOnTheScreen();
  });

  test('stamps At patient', async () => {
    await launchApp();
    await press(/^Cardiac arrest/);
    await press('Timings');
    expect(screen.getByLabelText('At patient, 10:00:00')).toBeOnTheScreen();
  });

  test('starts a running stopwatch', async () => {
    await launchApp();
    await press(/^Cardiac arrest/);
    await advanceTime(5000);
    expect(screen.getByTestId('stopwatch')).toHaveTextContent('00:06');
  });
});

describe('the 999 call', () => {
  test('is shown beside the time since activation', async () => {
    await launchJob([buildPhase('activation', '09:50')]);
    await openPane('Timings');
    await press('999 call, Add time');
    await pickTime('09:40');
    await press('Save 09:40:00');
    setClock('10:26:00');
    await press('Dashboard');
    expect(screen.getByTestId('figure-Since 999 call')).toHaveTextContent(/46:00$/);
    expect(screen.getByTestId('figure-Since activation')).toHaveTextContent(/36:00$/);
  });

  test('is skipped by Next phase', async () => {
    await startJob();
    expect(screen.getByLabelText('Next phase, Activation')).toBeOnTheScreen();
  });
});

describe('the running clocks', () => {
  test.each<[string, EntryContent[]]>([
    ['Tourniquet on', [buildEvent('tourniquet-on', '09:45')]],
    ['Since vitals', [buildVitals('09:30'), buildVitals('09:45')]],
    ['Down time', [buildInitialEvent('arrestTime', null, '09:45')]],
    ['Low-flow', [buildEvent(ARREST_EVENTS.cprStart, '09:45')]],
  ])('%s has a tile', async (label, contents) => {
    await launchJob(contents);
    expect(screen.getByTestId(`figure-${label}`)).toHaveTextContent(`${label}15:00`);
  });

  test('a clock that has stopped has no tile', async () => {
    await launchJob([buildEvent('tourniquet-on', '09:45'), buildEvent('tourniquet-off', '09:50')]);
    expect(screen.queryByTestId('figure-Tourniquet on')).toBeNull();
  });
});

test('Start of shift lists no device that is not set up', async () => {
  await launchApp();
  expect(screen.queryByLabelText(/^(Printer|Watch),/)).toBeNull();
});

test('the active Dashboard mounts at most 200 host views', async () => {
  const activeJob = createRunningJob(createFakeServices(), { scenario: 'trauma' });
  await launchApp(createStoredServices({ activeJob }));
  const hostViews = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  expect(hostViews.length).toBeLessThanOrEqual(200);
});
