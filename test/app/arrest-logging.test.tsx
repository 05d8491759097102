import { fireEvent, screen } from '@testing-library/react-native';

import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { DEFAULT_DRUGS } from '@/lib/domain/catalogue/default-catalogue';

import {
  advanceTime,
  doubleTap,
  launchApp,
  longPress,
  pickTime,
  press,
  setClock,
  setWindowSize,
} from '../support/app-driver';
import { ARREST, CPR_START, expectControl, openArrestPane } from '../support/arrest-driver';
import { buildCompletedJob, buildEvent, buildInitialEvent } from '../support/job-builder';
import { trackRenders } from '../support/render-tracker';
import { createStoredServices } from '../support/stored-services';

function expectLastEntry(label: string, time: string) {
  expect(screen.getByLabelText(`Event log. ${label}, ${time}`)).toBeOnTheScreen();
}

describe('event buttons', () => {
  test.each([
    ['Shock', 'Shock 1'],
    ['ROSC', 'ROSC'],
    ['CPR start', 'CPR start'],
    ['Re-arrest', 'Re-arrest'],
    ['Rhythm: pVT', 'Rhythm: pVT'],
    ['Adrenaline (arrest)', 'Adrenaline (arrest), dose 1'],
  ])('%s logs the current time with one tap', async (button, entryLabel) => {
    await openArrestPane();
    await press(button);
    expectLastEntry(entryLabel, '10:30:00');
  });

  test('Undo removes the last shock', async () => {
    await openArrestPane([buildEvent(ARREST_EVENTS.shock, '10:10')]);
    await press('Shock, ×1');
    await press('Undo');
    expectControl('Shock, ×1');
  });

  test('a long-press logs at a chosen time', async () => {
    await openArrestPane();
    await longPress('Shock');
    await press('Choose time');
    await pickTime('10:12');
    await press('Save 10:12:00');
    expectLastEntry('Shock 1', '10:12:00');
  });

  test('the mechanical CPR button alternates between on and off', async () => {
    await openArrestPane();
    await press('Mechanical CPR on');
    await press('Mechanical CPR off');
    expectControl('Mechanical CPR on, ×1');
  });

  test('mechanical CPR on, back-dated before the last off, leaves the button offering on', async () => {
    await openArrestPane([
      buildEvent(ARREST_EVENTS.mechanicalCprOn, '10:15'),
      buildEvent(ARREST_EVENTS.mechanicalCprOff, '10:25'),
    ]);
    await longPress(/^Mechanical CPR on/);
    await press('Choose time');
    await pickTime('10:05');
    await press(/^Save/);
    expectControl('Mechanical CPR on, ×2');
  });

  test('a double tap on mechanical CPR does not also switch it off', async () => {
    await openArrestPane();
    fireEvent.press(screen.getByLabelText('Mechanical CPR on'));
    await press('Mechanical CPR off');
    expectLastEntry('Mechanical CPR on', '10:30:00');
  });

  test('a shock re-renders no other event button', async () => {
    await openArrestPane([ARREST, CPR_START]);
    await advanceTime(1000);
    const renderedNames = await trackRenders(() => press('Shock'));
    expect(renderedNames.filter((name) => /Tile|ArrestButton|Figure|Pane/.test(name))).toEqual([
      'PrimaryArrestButton',
    ]);
  });

  test('only the latest rhythm is marked', async () => {
    await openArrestPane();
    await press('Rhythm: VF');
    await press('Rhythm: PEA');
    expectControl('Rhythm: VF, ×1');
    expectControl('Rhythm: PEA, ×1, latest');
  });

  test('a tap in a completed job opens the time sheet, which has no Now', async () => {
    await launchApp(
      createStoredServices({ completedJobs: [buildCompletedJob([ARREST], '10:40')] }),
    );
    await press('Jobs');
    await press(/^Hospital handover, Sun/);
    await press('Correct');
    await press('Arrest');
    await press('Shock');
    expect(screen.getByText('None logged yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Now/)).toBeNull();
  });
});

describe('TOR', () => {
  test('is timed at the first tap, not at the confirmation', async () => {
    await openArrestPane();
    await press('TOR');
    setClock('10:32:00');
    await press('Log TOR');
    expectLastEntry('TOR', '10:30:00');
  });

  test('is not logged when cancelled', async () => {
    await openArrestPane();
    await press('TOR');
    await press('Cancel');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test('logs with one tap when confirmations are off', async () => {
    await openArrestPane([], { confirmations: false });
    await press('TOR');
    expectLastEntry('TOR', '10:30:00');
  });
});

describe('arrest drugs', () => {
  test('share one count with the Drugs pane', async () => {
    await openArrestPane([buildEvent('adrenaline-arrest', '10:10')]);
    await press('Adrenaline (arrest), ×1');
    await press('Drugs');
    await press(/^Cardiac/);
    expectControl('Adrenaline (arrest), ×2');
  });

  test('More drugs logs a drug with one further tap', async () => {
    await openArrestPane();
    await press('More drugs');
    await press('Lidocaine');
    expectLastEntry('Lidocaine, dose 1', '10:30:00');
  });

  test('a double tap on More drugs logs nothing', async () => {
    await openArrestPane();
    await doubleTap('More drugs', 'Lidocaine');
    expectControl('Lidocaine');
    await press('Close');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test('follow the catalogue in Settings', async () => {
    const drugs = DEFAULT_DRUGS.map((drug) => ({
      ...drug,
      isHidden: drug.code === 'lidocaine',
      isArrestDrug: drug.isArrestDrug || drug.code === 'atropine',
    }));
    await openArrestPane([], { drugs });
    await press('More drugs');
    expectControl('Atropine');
    expect(screen.queryByLabelText('Lidocaine')).toBeNull();
  });

  test('an empty list shows the empty state', async () => {
    await openArrestPane([], { drugs: [] });
    await press('More drugs');
    expect(screen.getByText('No arrest drugs')).toBeOnTheScreen();
  });

  test('amiodarone is under More drugs on a short screen', async () => {
    setWindowSize(360, 640);
    await openArrestPane();
    await press('More drugs');
    expectControl('Amiodarone');
  });
});

describe('initial events', () => {
  test('each answer takes one tap', async () => {
    await openArrestPane();
    await press(/^Initial events, /);
    await press('Time of arrest: Now');
    await press('Arrest witnessed: By crew');
    await press('Bystander CPR: Yes, no time');
    await press('Bystander AED: No');
    await press('Done');
    expectControl(
      'Initial events, Arrest 10:30 · crew witnessed · bystander CPR (no time) · no AED',
    );
  });

  test('Undo removes the last answer', async () => {
    await openArrestPane([ARREST]);
    await press(/^Initial events, /);
    await press('Bystander AED: No');
    await press('Done');
    await press('Undo');
    expectControl('Initial events, Arrest 10:00');
  });

  test('a long-press opens the time sheet', async () => {
    await openArrestPane();
    await press(/^Initial events, /);
    await longPress('Bystander CPR: Yes, now');
    await pickTime('10:04');
    await press('Save 10:04:00');
    expect(screen.getByLabelText('Bystander CPR: Yes, set time')).toBeChecked();
  });

  test('Now does not overwrite a recorded time', async () => {
    await openArrestPane([ARREST]);
    await press(/^Initial events, /);
    await press('Time of arrest: Now');
    expect(screen.getByText('Recorded as 10:00:00')).toBeOnTheScreen();
  });

  test('an answer changed from the event log is kept as a correction', async () => {
    await openArrestPane([buildInitialEvent('bystanderCpr', 'yes', '10:04')]);
    await press(/^Event log/);
    await press(/^Edit Bystander CPR/);
    await press('Bystander CPR: No');
    expectControl('Edit Bystander CPR: no, No time, corrected');
  });

  test('the time of arrest can be removed from the event log', async () => {
    await openArrestPane([ARREST]);
    await press(/^Event log/);
    await press(/^Edit Time of arrest/);
    await press('Remove');
    expectControl(/^Restore Time of arrest/);
  });
});
