import { screen } from '@testing-library/react-native';

import { getSharedText, press } from '../support/app-driver';
import { buildVitals } from '../support/job-builder';
import { openEditForm, openVitalsPane, pressKeys } from '../support/vitals-driver';

describe('a saved snapshot', () => {
  test("shows each parameter's points", async () => {
    await openVitalsPane([buildVitals('09:55', { rr: 25, pulse: 95 })]);
    await press(/^Vitals at/);
    expect(screen.getByLabelText('Resp, 25, 3 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pulse, 95, 1 point')).toBeOnTheScreen();
  });

  test.each([
    [{ rr: 25 }, /^NEWS2: 3 · amber.*adult score.*3 points for respiratory rate/],
    [{ tempC: null }, /^Missing: temperature/],
  ])('%o is written in full if it is the latest', async (vitals, expected) => {
    await openVitalsPane([buildVitals('09:55', vitals), buildVitals('09:50')]);
    expect(screen.getByTestId('news2-summary')).toHaveTextContent(expected);
  });

  test('has no trend if it is the only snapshot', async () => {
    await openVitalsPane([buildVitals('09:55')]);
    expect(screen.getByLabelText('Trends')).toBeDisabled();
  });

  test('has a trend with a second snapshot', async () => {
    await openVitalsPane([buildVitals('09:55', { pulse: 110 }), buildVitals('09:50')]);
    await press('Trends');
    expect(screen.getByLabelText('Pulse trend: 70, 110')).toBeOnTheScreen();
  });

  test('has a trend that dates a reading which the latest set lacks', async () => {
    await openVitalsPane([buildVitals('09:55', { pulse: null }), buildVitals('09:40')]);
    await press('Trends');
    expect(screen.getByLabelText('Pulse trend: 70, last at 09:40')).toBeOnTheScreen();
  });

  test('passes Scale 2 to the next set when it is chosen in an edit', async () => {
    await openVitalsPane([buildVitals('09:40'), buildVitals('09:55')]);
    for (const name of [/^Vitals at 09:40/, 'Edit vitals', 'SpO₂ Scale 2', 'Save', 'New vitals'])
      await press(name);
    expect(screen.getByLabelText('SpO₂ Scale 2')).toBeChecked();
  });

  test('keeps an edit as a correction', async () => {
    const services = await openEditForm();
    await press(/^Respiratory rate/);
    pressKeys('25');
    await press('Save');
    await press('Report');
    expect(await getSharedText(services)).toMatch(/Was: Vitals, RR 16.*\n.*Now: Vitals, RR 25/);
  });

  test('has no correction if it is saved unchanged', async () => {
    const services = await openEditForm();
    await press('Save');
    await press('Report');
    expect(await getSharedText(services)).not.toContain('CORRECTIONS');
  });

  test('asks before an edit is discarded, and then reopens as saved', async () => {
    await openEditForm();
    await press(/^Respiratory rate/);
    pressKeys('25');
    await press('Close form');
    await press('Discard changes');
    await press(/^Vitals at/);
    await press('Edit vitals');
    expect(screen.getByLabelText('Respiratory rate, 16 /min')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openEditForm();
    await press('Remove');
    expect(screen.getByText('No vitals yet')).toBeOnTheScreen();
  });

  test('is omitted from the handover when its switch is off', async () => {
    const services = await openVitalsPane([buildVitals('09:55')]);
    for (const name of [/^Vitals at/, 'Include in handover', 'Close']) await press(name);
    await press('Notes');
    await press('Handover');
    expect(await getSharedText(services)).toContain('S - SIGNS\nNot recorded');
  });

  test('records no correction for its handover switch', async () => {
    const services = await openVitalsPane([buildVitals('09:55')]);
    for (const name of [/^Vitals at/, 'Include in handover', 'Close']) await press(name);
    await press('Report');
    expect(await getSharedText(services)).not.toContain('CORRECTIONS');
  });
});
