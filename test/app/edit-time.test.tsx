import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import type { EntryContent } from '@/lib/domain/job/entry';
import { formatClockTime } from '@/lib/domain/time/time-format';

import { advanceTime, launchApp, openPane, pickTime, press, setClock } from '../support/app-driver';
import { buildCompletedJob, buildJob, buildPhase } from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';
import {
  createOffsetLookup,
  storedTimeArbitrary,
  timeZoneArbitrary,
} from '../support/time-builder';

const FRIDAY_SCENE = [
  buildPhase('onScene', '2027-01-08T10:12'),
  buildPhase('leavingScene', '2027-01-08T10:40'),
];

async function openTimings(contents: EntryContent[], timeZone = 'Europe/London') {
  const services = createStoredServices({ activeJob: buildJob(contents) });
  services.clock.getUtcOffsetMinutes = createOffsetLookup(timeZone);
  await launchApp(services);
  await openPane('Timings');
}

test('a stamp in a job that was ended days later is corrected on its own day', async () => {
  setClock('2027-01-11T09:30');
  const job = buildCompletedJob(
    [...FRIDAY_SCENE, buildPhase('hospitalArrival', '2027-01-11T08:59')],
    '2027-01-11T09:00',
  );
  await launchApp(createStoredServices({ completedJobs: [job] }));
  for (const name of ['Jobs', /^Hospital handover/, 'Correct', /^Leaving scene/]) await press(name);
  await pickTime('10:38');
  await press('Save 10:38:00');
  expect(screen.getByText('8 Jan · +26:00')).toBeOnTheScreen();
});

test('a stamp is corrected in its stored offset from another time zone', async () => {
  await openTimings(FRIDAY_SCENE, 'America/St_Johns');
  await press(/^Leaving scene/);
  await pickTime('10:32');
  await press('Save 10:32:00');
  await press('Dashboard');
  expect(screen.getByTestId('figure-Scene time')).toHaveTextContent(/20:00$/);
});

test('the Save button names a changed day', async () => {
  await openTimings([buildPhase('activation', '00:03')]);
  await press(/^Activation/);
  await pickTime('23:58');
  expect(screen.getByLabelText('Save Sat 9 Jan 23:58:00')).toBeOnTheScreen();
});

describe('after a time has been chosen', () => {
  beforeEach(async () => {
    await openTimings([]);
    await press(/^999 call/);
    await pickTime('09:40');
  });

  test('touching the backdrop keeps it', async () => {
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    await advanceTime(1000);
    expect(screen.getByLabelText('Save 09:40:00')).toBeOnTheScreen();
  });

  test('Close asks first', async () => {
    await press('Close');
    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });
});

test('saving a time sheet unchanged changes nothing, on any date and in any zone', async () => {
  await fc.assert(
    fc.asyncProperty(storedTimeArbitrary, timeZoneArbitrary, async (time, getOffset) => {
      const activeJob = buildJob([{ kind: 'phase', phase: 'mobile', timeMode: 'now', time }]);
      const services = createStoredServices({ activeJob });
      services.clock.getUtcOffsetMinutes = getOffset;
      await launchApp(services);
      await openPane('Timings');
      await press(/^Mobile/);
      const storedValues = new Map(services.storage.values);
      await pickTime(formatClockTime(time, undefined, 'HH:mm'));
      await press(`Save ${formatClockTime(time)}`);
      expect(services.storage.values).toEqual(storedValues);
      screen.unmount();
    }),
    { numRuns: 6 },
  );
}, 60_000);
