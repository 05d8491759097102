import { screen, within } from '@testing-library/react-native';

import type { PrinterModel } from '@/lib/printing/printer';
import { PRINTERS_KEY } from '@/lib/storage/keys';

import { createFakeServices, type FakeServices } from '../../fakes/fake-services';
import {
  advanceTime,
  getSharedText,
  launchApp,
  openPane,
  press,
  relaunchApp,
  setClock,
  typeText,
} from '../../support/app-driver';
import { createServicesWithPrinters } from '../../support/stored-printers';

const BIXOLON_DEVICE = /^SPP-R310_050123/;
const ZEBRA_DEVICE = /^XXZSV231200456/;

async function openPrinters(services?: FakeServices) {
  const launchedServices = await launchApp(services);
  await press('Settings');
  await press(/^Printers/);
  return launchedServices;
}

/** Waits until no operation is in progress, which leaves its toast on screen. */
async function waitForOperation() {
  while (screen.queryByText(/^(Connecting|Printing|Finishing|Checking)/)) await advanceTime(500);
}

async function addPrinter(deviceName: RegExp) {
  await press('Add printer');
  await press(deviceName);
  await press('Connect and add');
  await waitForOperation();
}

async function launchWithPrinters(models: PrinterModel[] = ['ZQ220Plus']) {
  const services = await launchApp(createServicesWithPrinters(models));
  await press(/, Checked 07:00/);
  return services;
}

async function launchOnReport(models: PrinterModel[] = ['ZQ220Plus']) {
  const services = createServicesWithPrinters(models, { hasActiveJob: true });
  await launchApp(services);
  await press('Job');
  await press('Report');
  return services;
}

async function pressAndWait(name: string) {
  await press(name);
  await waitForOperation();
}

function getToast() {
  return screen.getByTestId('toast');
}

function getReceipts({ printer }: FakeServices) {
  return printer.simulator.getState().receipts;
}

describe('adding', () => {
  test.each([
    [ZEBRA_DEVICE, 'Zebra ZQ220 Plus, Checked 10:00 · paper OK · 86%'],
    [BIXOLON_DEVICE, 'Bixolon SPP-R310, Checked 10:00 · paper OK · battery high'],
  ])('%s is on the Dashboard after a restart', async (deviceName, expected) => {
    const services = await openPrinters();
    await addPrinter(deviceName);
    await relaunchApp(services);
    expect(screen.getByLabelText(expected)).toBeVisible();
  });

  test('says "not saved", and not "added", while writes fail', async () => {
    const { storage } = await openPrinters();
    storage.shouldFail = (operation) => operation === 'write';
    await addPrinter(ZEBRA_DEVICE);
    expect(getToast()).toHaveTextContent(/Printer not saved/);
  });

  test('a saved printer cannot be added twice', async () => {
    await launchWithPrinters();
    await press('Add printer');
    expect(screen.getByLabelText(ZEBRA_DEVICE)).toBeDisabled();
  });

  test('a device that refuses the connection is not saved', async () => {
    await openPrinters();
    for (const name of ['Add printer', 'Vehicle hands-free', 'Zebra ZQ220 Plus']) await press(name);
    await pressAndWait('Connect and add');
    expect(getToast()).toHaveTextContent(/Printer not found/);
    await press('Back');
    expect(screen.getByText('No printers yet')).toBeVisible();
  });

  test('denied Bluetooth offers the system settings', async () => {
    const { printer } = await openPrinters();
    const openSettings = jest.spyOn(printer, 'openSettings');
    printer.simulator.setState({ bluetoothProblem: 'bluetoothDenied' });
    await press('Add printer');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('is not offered while the saved printers are unreadable', async () => {
    const services = createFakeServices();
    services.storage.values.set(PRINTERS_KEY, JSON.stringify({ schemaVersion: 99, data: {} }));
    await launchApp(services);
    await press('Printer, Cannot be read');
    expect(screen.getByText('Saved printers cannot be read')).toBeVisible();
    expect(screen.queryByLabelText('Add printer')).toBeNull();
  });
});

describe('shift check', () => {
  test.each([
    [{ fault: 'paperOut' }, 'Paper out', 'paper out · 86%'],
    [{ fault: 'coverOpen' }, 'Printer cover open', 'cover open · 86%'],
    [{ isBatteryLow: true }, 'Low battery', 'paper OK · battery 12% (low)'],
    [{ fault: 'noReply' }, 'Printer gave no status', 'paper unknown · battery unknown'],
    [{ fault: 'poweredOff' }, 'Printer not found', 'connection failed'],
  ] as const)('%j shows "%s" and records "%s"', async (state, toastTitle, summary) => {
    const { printer } = await launchWithPrinters();
    printer.simulator.setState(state);
    setClock('10:30');
    await pressAndWait('Shift check');
    expect(within(getToast()).getByText(toastTitle)).toBeOnTheScreen();
    await press('Back');
    await press('Dashboard');
    expect(screen.getByText(`Checked 10:30 · ${summary}`)).toBeVisible();
  });

  test('with Bluetooth off, says so and records no check', async () => {
    const { printer } = await launchWithPrinters();
    printer.simulator.setState({ bluetoothProblem: 'bluetoothOff' });
    await pressAndWait('Shift check');
    expect(getToast()).toHaveTextContent(/Bluetooth is off/);
    expect(screen.getByText(/^Checked 07:00/)).toBeVisible();
  });

  test('a check from an earlier day names the day', async () => {
    await launchWithPrinters();
    setClock('2027-01-11T07:00');
    await press('Back');
    await press('Dashboard');
    expect(screen.getByText(/^Checked yesterday 07:00/)).toBeVisible();
  });
});

test.each([
  ['paperOutWhilePrinting', 'paper out · 86%'],
  ['poweredOff', 'connection failed'],
] as const)('after a print fails with %s, the Dashboard says "%s"', async (fault, summary) => {
  const { printer } = await launchWithPrinters();
  await pressAndWait('Shift check');
  printer.simulator.setState({ fault });
  setClock('10:30');
  await pressAndWait('Test page');
  await press('Back');
  await press('Dashboard');
  expect(screen.getByText(`Checked 10:30 · ${summary}`)).toBeVisible();
});

describe('managing', () => {
  async function renameZebra(name: string) {
    await press(/^Zebra ZQ220 Plus, XXZ/);
    await press('Rename');
    await typeText('Name', name);
    await press('Save');
  }

  test('a new name is printed on the test page, above the ruler', async () => {
    const services = await launchWithPrinters();
    await renameZebra(' Car 2 ');
    await pressAndWait('Test page');
    expect(getReceipts(services)[0].lines).toEqual(
      expect.arrayContaining(['Name: Car 2', '123456789012345678901234567890123456789012345678']),
    );
  });

  test('a blank name is refused', async () => {
    await launchWithPrinters();
    await renameZebra('  ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('reports go to the chosen default printer', async () => {
    const services = await launchWithPrinters(['ZQ220Plus', 'SPP-R310']);
    await press(/^Bixolon SPP-R310, SPP/);
    await press('Use as default');
    for (const name of ['Back', 'Dashboard', 'Start Job', 'Job', 'Report']) await press(name);
    await pressAndWait('Print');
    expect(getReceipts(services)).toMatchObject([{ deviceName: 'SPP-R310_050123' }]);
  });

  test('removing the default printer makes the remaining one the default', async () => {
    await launchWithPrinters(['ZQ220Plus', 'SPP-R310']);
    for (const name of [/^Zebra ZQ220 Plus, XXZ/, 'Remove printer', 'Remove', 'Back', 'Dashboard'])
      await press(name);
    expect(screen.getByLabelText(/^Bixolon SPP-R310, Checked/)).toBeVisible();
  });
});

describe('printing a report', () => {
  test.each([
    [{ isBatteryLow: true }, /Low battery.*Printed/],
    [{ fault: 'noReply' }, /Sent to printer.*ends with “End of report”/],
    [{ fault: 'paperOut' }, /Paper outLoad a new roll/],
    [{ fault: 'paperOutWhilePrinting' }, /Paper out.*cut short/],
    [{ fault: 'disconnectWhilePrinting' }, /Printer not found.*cut short/],
  ] as const)('%j shows %s', async (state, expected) => {
    const { printer } = await launchOnReport();
    printer.simulator.setState(state);
    await pressAndWait('Print');
    expect(getToast()).toHaveTextContent(expected);
  });

  test('a confirmed print is shown on the Print button', async () => {
    await launchOnReport();
    await pressAndWait('Print');
    expect(screen.getByLabelText('Printed')).toBeVisible();
  });

  test('a failure names the printer when two are saved', async () => {
    const { printer } = await launchOnReport(['ZQ220Plus', 'SPP-R310']);
    printer.simulator.setState({ fault: 'paperOut' });
    await pressAndWait('Print');
    expect(getToast()).toHaveTextContent(/Paper outZebra ZQ220 Plus did not print/);
  });

  test('a failure offers the other saved printer', async () => {
    const services = await launchOnReport(['ZQ220Plus', 'SPP-R310']);
    services.printer.simulator.setState({ fault: 'paperOut' });
    await pressAndWait('Print');
    services.printer.simulator.setState({ fault: null });
    await pressAndWait('Print on Bixolon SPP-R310 instead');
    expect(getReceipts(services)).toMatchObject([{ deviceName: 'SPP-R310_050123' }]);
  });

  test('an unprintable symbol is named before anything is printed', async () => {
    const services = createServicesWithPrinters(['ZQ220Plus'], { hasActiveJob: true });
    await launchApp(services);
    await openPane('Notes');
    await typeText('Signs', 'wound ①');
    await press('Handover');
    await pressAndWait('Print');
    expect(screen.getByText(/^① will print as “\?”/)).toBeOnTheScreen();
    expect(getReceipts(services)).toEqual([]);
  });

  test('the report can be shared during a print', async () => {
    const services = await launchOnReport();
    services.printer.simulator.setState({ isSlow: true });
    await press('Print');
    expect(await getSharedText(services)).toContain('Job report');
    expect(screen.getByLabelText('Connecting…')).toBeVisible();
  });

  test('a second press during a print prints no second copy', async () => {
    const services = await launchOnReport();
    services.printer.simulator.setState({ isSlow: true });
    await press('Print');
    await pressAndWait('Connecting…');
    expect(getReceipts(services)).toHaveLength(1);
  });

  test('denied Bluetooth opens a prompt for the system settings', async () => {
    const { printer } = await launchOnReport();
    printer.simulator.setState({ bluetoothProblem: 'bluetoothDenied' });
    await press('Print');
    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
  });
});
