import { type AppPage, expect } from '../support/app-page';
import {
  addPrinter,
  BIXOLON_DEVICE,
  expectToast,
  leavePrinters,
  openPrinters,
  ZEBRA_DEVICE,
} from '../support/printer-steps';
import { storeUnreadablePrinters } from '../support/storage-faults';
import type { ScreenScenario } from './screen-scenario';

async function dismissToast(app: AppPage) {
  await app.press(/^Dismiss/);
  await expect(app.getByTestId('toast')).toBeHidden();
}

async function runShiftCheck(app: AppPage, devControls: string[], toastTitle: string) {
  await app.pressDevControls(...devControls);
  await app.press('Shift check');
  await expectToast(app, toastTitle);
  await dismissToast(app);
}

export const printersScenarios: Record<string, ScreenScenario> = {
  async unreadablePrinters(app, capture) {
    await storeUnreadablePrinters(app.page);
    await app.getControl('Printer, Cannot be read').scrollIntoViewIfNeeded();
    await capture('printer-row-unreadable');
    await app.press('Printer, Cannot be read');
    await capture('printers-unreadable');
  },

  async scan(app, capture) {
    await openPrinters(app);
    await capture('printers-empty');
    await app.pressDevControls('Bluetooth denied');
    await app.press('Add printer');
    await expect(app.getText('Bluetooth not allowed')).toBeVisible();
    await capture('add-printer-denied');
    await app.pressDevControls('Bluetooth off');
    await app.press('Scan again');
    await expect(app.getText('Bluetooth is off')).toBeVisible();
    await capture('add-printer-bluetooth-off');
    await app.pressDevControls('Bluetooth on', 'Printer powered off');
    await app.press('Scan again');
    await expect(app.getText('No printers found')).toBeVisible();
    await capture('add-printer-nothing-found');
    await app.pressDevControls('Printer ready', 'Slow printer');
    await app.press('Scan again');
    await capture('add-printer-scanning');
    await app.page.clock.fastForward(10_000);
    await expect(app.getControl(ZEBRA_DEVICE)).toBeVisible();
    await capture('add-printer-found');
    await app.press(ZEBRA_DEVICE);
    await capture('add-printer-model');
    await app.press('Connect and add');
    await capture('add-printer-connecting');
  },

  async manage(app, capture) {
    await openPrinters(app);
    await addPrinter(app, ZEBRA_DEVICE);
    await addPrinter(app, BIXOLON_DEVICE);
    await capture('printers-saved');
    await app.press(/^Bixolon SPP-R310/);
    await capture('printer-options');
    await app.press('Rename');
    await app.getField('Name').fill('Zebra ZQ220 Plus');
    await app.press('Save');
    await capture('printer-rename-error');
    await app.getField('Name').fill('Critical care car 2, boot compartment');
    await app.press('Save', /^Critical care car/, 'Use as default');
    await capture('printers-long-name');
    await app.press(/^Critical care car/, 'Remove printer');
    await capture('printer-remove');
    await app.press('Remove');
    await leavePrinters(app);
    await capture('dashboard-printer-checked');
  },

  async check(app, capture) {
    await openPrinters(app);
    await addPrinter(app, ZEBRA_DEVICE);
    await runShiftCheck(app, ['Paper out', 'Low battery'], 'Paper out');
    await capture('printer-check-paper-out');
    await runShiftCheck(app, ['Cover open', 'Low battery'], 'Printer cover open');
    await capture('printer-check-cover-open');
    await runShiftCheck(app, ['No status reply'], 'Printer gave no status');
    await capture('printer-check-unknown');
    await runShiftCheck(app, ['Printer powered off'], 'Printer not found');
    await capture('printer-check-failed');
    await runShiftCheck(app, ['Printer ready', 'Bluetooth off'], 'Bluetooth is off');
    await capture('printers-bluetooth-off');
    await app.pressDevControls('Bluetooth denied');
    await app.press('Shift check', 'Cancel');
    await capture('printers-denied');
    await app.pressDevControls('Bluetooth on', 'Slow printer');
    await app.press('Shift check');
    await capture('printer-checking');
  },

  async testPage(app, capture) {
    await openPrinters(app);
    await addPrinter(app, ZEBRA_DEVICE);
    await app.pressDevControls('Slow printer');
    await app.press('Test page');
    await expect(app.getText(/^Printing \d+%$/)).toBeVisible({ timeout: 15_000 });
    await capture('printer-test-page-printing');
  },

  async printFallback(app, capture) {
    await openPrinters(app);
    await addPrinter(app, ZEBRA_DEVICE);
    await addPrinter(app, BIXOLON_DEVICE);
    await app.pressDevControls('Running trauma job', 'Paper out');
    await app.press('Job', 'Notes');
    await app.getField('Signs').fill('Wounds ① and ②');
    await app.press('Handover', 'Print');
    await capture('print-unprintable');
    await app.press('Print anyway');
    await expectToast(app, 'Paper out');
    await dismissToast(app);
    await capture('print-other-printer');
  },

  async print(app, capture) {
    await openPrinters(app);
    await addPrinter(app, ZEBRA_DEVICE);
    await app.pressDevControls('Running trauma job', 'Bluetooth denied');
    await app.press('Job', 'Report', 'Print');
    await expect(app.getControl('Open settings')).toBeVisible();
    await capture('print-denied');
    await app.press('Open settings');
    await app.pressDevControls('Paper out mid-print');
    await app.press('Print');
    await expectToast(app, 'Paper out');
    await capture('print-paper-out');
    await dismissToast(app);
    await app.pressDevControls('Printer ready', 'Slow printer');
    await app.press('Print');
    await expect(app.getControl(/^Printing \d+%$/)).toBeVisible({ timeout: 15_000 });
    await capture('print-progress');
  },
};
