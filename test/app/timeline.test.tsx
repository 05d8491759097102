import { screen } from '@testing-library/react-native';

import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue/catalogue';
import type { ActiveJob } from '@/lib/domain/job/job';
import { editEntry } from '@/lib/domain/job/job-updates';

import { advanceTime, launchApp, press, setClock } from '../support/app-driver';
import {
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../support/job-builder';
import { createStoredServices } from '../support/stored-services';

const ARREST_JOB = buildJob([
  buildPhase('activation', '10:00'),
  buildPhase('onScene', '10:12'),
  buildInitialEvent('arrestTime', null, '10:14'),
  buildEvent(ARREST_EVENTS.cprStart, '10:15'),
  buildEvent('adrenaline-arrest', '10:20'),
  buildEvent(ARREST_EVENTS.rosc, '10:30'),
  buildVitals('10:40'),
]);

async function openTimeline(activeJob: ActiveJob) {
  setClock('10:40:00');
  await launchApp(createStoredServices({ activeJob }));
  await press('Job');
  await press('Report');
  await press('Timeline');
}

async function openList(activeJob: ActiveJob) {
  await openTimeline(activeJob);
  await press('List');
}

function getRow(index: number) {
  return screen.getAllByTestId('timeline-row').at(index);
}

test('an empty job says how to fill the timeline', async () => {
  await openTimeline(buildJob());
  expect(screen.getByText('Nothing on the timeline yet')).toBeOnTheScreen();
});

test('the chart describes its rows', async () => {
  await openTimeline(ARREST_JOB);
  expect(
    screen.getByLabelText(
      'Timeline chart: 2 phases; 1 set of vitals; Arrest; CPR; Adrenaline (arrest). List has every entry.',
    ),
  ).toBeOnTheScreen();
});

test('the chart of a running job follows the clock', async () => {
  await openTimeline(ARREST_JOB);
  setClock('10:55:00');
  await advanceTime(1000);
  expect(screen.getByText(/^10:12 to 10:55/)).toBeOnTheScreen();
});

test('no-time entries are named beneath the chart', async () => {
  await openTimeline(buildJob([buildEvent('txa', null), buildEvent('fentanyl', '10:05')]));
  expect(screen.getByText('No time: TXA')).toBeOnTheScreen();
});

test('a job with only no-time entries opens on the list', async () => {
  await openTimeline(buildJob([buildEvent('txa', null)]));
  expect(getRow(0)).toHaveTextContent(/^No timeTXA/);
});

test('a row has its clock time and its T+ time from activation', async () => {
  await openList(ARREST_JOB);
  expect(getRow(4)).toHaveTextContent('10:20:00Adrenaline (arrest), dose 1T+20:00');
});

test.each([
  ['T+ from on scene', /T\+8:00/],
  ['T+ from arrest', /T\+6:00/],
])('%s moves the origin', async (option, expected) => {
  await openList(ARREST_JOB);
  await press(option);
  expect(getRow(4)).toHaveTextContent(expected);
});

test('the origin defaults to one that is recorded', async () => {
  await openTimeline(buildJob([buildPhase('onScene', '10:12')]));
  expect(screen.getByLabelText('T+ from on scene')).toBeChecked();
});

test('an origin that is not recorded says so', async () => {
  await openTimeline(buildJob([buildPhase('activation', '10:00')]));
  await press('T+ from arrest');
  expect(screen.getByText('Arrest time is not recorded')).toBeOnTheScreen();
});

test('a no-time event is listed last', async () => {
  await openList(buildJob([buildEvent('txa', null), buildEvent('fentanyl', '10:05')]));
  expect(getRow(-1)).toHaveTextContent(/^No timeTXA/);
});

test('an entry with a chosen time is tagged as entered afterwards', async () => {
  await openList(
    buildJob([{ ...buildEvent('txa', '10:01'), timeMode: 'chosen', time: parseTime('10:01') }]),
  );
  expect(getRow(0)).toHaveTextContent(/entered afterwards/);
});

test('an edited entry is tagged as corrected', async () => {
  const job = buildJob([buildEvent('splint', '10:02')]);
  await openList(
    editEntry(job, job.entries[0].id, buildEvent('splint', '10:03'), parseTime('10:06')),
  );
  expect(getRow(0)).toHaveTextContent(/corrected/);
});

test('a marker with no label is tagged as unlabelled', async () => {
  await openList(buildJob([buildEvent(MARKER, '10:05')]));
  expect(getRow(0)).toHaveTextContent(/Marker.*unlabelled/);
});

test('Zoom in halves the period around the median entry', async () => {
  await openTimeline(ARREST_JOB);
  await press('Zoom in');
  expect(screen.getByText(/^10:1[23] to 10:2[67]/)).toBeOnTheScreen();
});

test('Later stops at the end of the job', async () => {
  await openTimeline(ARREST_JOB);
  await press('Zoom in');
  await press('Later');
  await press('Later');
  expect(screen.getByText(/ to 10:40/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Later')).toBeDisabled();
});

test('a job with 500 events renders only the rows near the screen', async () => {
  await openList(buildJob(Array.from({ length: 500 }, () => buildEvent('txa', '10:05'))));
  expect(screen.getAllByTestId('timeline-row').length).toBeLessThan(100);
});
