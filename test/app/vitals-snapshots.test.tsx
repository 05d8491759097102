import { screen } from '@testing-library/react-native';

import { getSharedText, press } from '../support/app-driver';
import { buildVitals } from '../support/job-builder';
import { openEditForm, openVitalsPane, pressKeys } from '../support/vitals-driver';

describe('a saved snapshot', () => {
  test("shows each parameter's points", async () => {
    await openVitalsPane([buildVitals('09:55', { rr: 25, pulse: 95 })]);
    expect(screen.getByLabelText('RR, 25, 3 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pulse, 95, 1 point')).toBeOnTheScreen();
  });

  test('shows the limits of NEWS2', async () => {
    await openVitalsPane([buildVitals('09:55')]);
    expect(screen.getByText('NEWS2 is not for under-16s or pregnancy.')).toBeOnTheScreen();
  });

  test('has no trend if it is the only snapshot', async () => {
    await openVitalsPane([buildVitals('09:55')]);
    expect(screen.queryByLabelText(/trend/)).toBeNull();
  });

  test('has a trend with a second snapshot', async () => {
    await openVitalsPane([buildVitals('09:55', { pulse: 110 }), buildVitals('09:50')]);
    expect(screen.getByLabelText('Pulse trend: 70, 110')).toBeOnTheScreen();
  });

  test('keeps an edit as a correction', async () => {
    const services = await openEditForm();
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
    pressKeys('25');
    await press('Close form');
    await press('Discard changes');
    await press(/^Edit vitals/);
    expect(screen.getByLabelText('Respiratory rate, 16 /min')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openEditForm();
    await press('Remove');
    expect(screen.getByText('No vitals yet')).toBeOnTheScreen();
  });

  test('is omitted from the handover when its switch is off', async () => {
    const services = await openVitalsPane([buildVitals('09:55')]);
    await press('Include in handover');
    await press('Notes');
    await press('Handover');
    expect(await getSharedText(services)).toContain('S - SIGNS\nNot recorded');
  });

  test('records no correction for its handover switch', async () => {
    const services = await openVitalsPane([buildVitals('09:55')]);
    await press('Include in handover');
    await press('Report');
    expect(await getSharedText(services)).not.toContain('CORRECTIONS');
  });
});
