import { screen } from '@testing-library/react-native';

import { advanceTime, getSharedText, press, setWindowSize } from '../support/app-driver';
import { buildVitals } from '../support/job-builder';
import { trackRenders } from '../support/render-tracker';
import { openNewForm, openVitalsPane, pressKeys } from '../support/vitals-driver';

const SCORE_PATTERN = /NEWS2:? \d|\d+ (· )?(green|amber|orange|red)|\d points?/;

test('GCS, EtCO₂, glucose, pain and pupils reach the report', async () => {
  const services = await openNewForm();
  await press(/^GCS/);
  pressKeys('1T1 4.5 5.4 7 3 6');
  for (const name of ['Left pupil reactive', 'Right pupil fixed', 'Save', 'Report'])
    await press(name);
  expect(await getSharedText(services)).toContain(
    'GCS 2T (E1 VT M1), EtCO₂ 4.5 kPa, glucose 5.4 mmol/L, pain 7/10, left pupil 3 mm reactive, right pupil 6 mm fixed',
  );
});

test('the first page counts the readings on the second', async () => {
  await openNewForm();
  await press('Glucose, pain, pupils');
  pressKeys('5.4 7');
  await press('Main readings');
  expect(screen.getByLabelText('Glucose, pain, pupils, 2 entered')).toBeOnTheScreen();
});

test('Save opens the page that has a value out of range', async () => {
  await openNewForm();
  await press('Glucose, pain, pupils');
  pressKeys(' 11');
  await press('Main readings');
  await press('Save');
  expect(screen.getByLabelText('Pain, 11 /10, Pain must be 0–10, not 11.')).toBeChecked();
});

test('a tablet shows every reading at once', async () => {
  setWindowSize(1180, 820);
  await openNewForm();
  expect(screen.getByLabelText('Respiratory rate, empty')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right pupil, empty')).toBeOnTheScreen();
});

test('an unrecordable pressure is named as the reason for no score', async () => {
  await openNewForm();
  pressKeys('18 98 70 ');
  await press('Unrecordable');
  pressKeys('  37');
  for (const name of ['Air', 'A, alert', 'Save']) await press(name);
  expect(screen.getByTestId('news2-chip')).toHaveTextContent('Unrecordable: systolic pressure');
});

test('a digit re-renders only its tile and the status', async () => {
  await openNewForm();
  pressKeys('18 98 1');
  await advanceTime(0);
  expect(await trackRenders(async () => pressKeys('1'))).toEqual([
    'VitalsFormStatus',
    'ReadingTile',
  ]);
});

describe('a job marked Under 16 or pregnant', () => {
  async function markJob() {
    const services = await openVitalsPane([
      buildVitals('09:50', { rr: 30 }),
      buildVitals('09:55', { pulse: 140 }),
    ]);
    for (const name of ['New vitals', 'Under 16 or pregnant', 'Close form']) await press(name);
    return services;
  }

  test.each([
    ['the table', []],
    ['a set’s points', [/^Vitals at 09:55/]],
    ['the form', [/^Vitals at 09:55/, 'Edit vitals']],
    ['the trends', ['Trends']],
    ['the report', ['Report']],
    ['the handover', ['Report', 'Handover']],
    ['the timeline', ['Report', 'Timeline']],
  ])('has no score in %s', async (_screenName, names) => {
    await markJob();
    for (const name of names) await press(name);
    expect(screen.queryAllByText(SCORE_PATTERN)).toEqual([]);
    expect(screen.queryAllByLabelText(/NEWS2 trend/)).toEqual([]);
    expect(screen.queryAllByLabelText(SCORE_PATTERN)).toEqual([]);
  });

  test('has its scores again once the mark is corrected', async () => {
    await markJob();
    expect(screen.getByTestId('news2-chip')).toHaveTextContent('NEWS2 not applicable');
    for (const name of ['New vitals', 'Under 16 or pregnant', 'Close form']) await press(name);
    expect(screen.getByTestId('news2-chip')).toHaveTextContent('NEWS2: 3 · amber');
  });
});
