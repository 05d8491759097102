import { type AppPage, expect } from './app-page';

export const BIXOLON_DEVICE = /^SPP-R310_050123/;
export const ZEBRA_DEVICE = /^XXZSV231200456/;

export async function openPrinters(app: AppPage) {
  await app.press('Settings', /^Printers/);
}

/** Starts on the Printers page, and returns to it. */
export async function addPrinter(app: AppPage, deviceName: RegExp) {
  await app.press('Add printer', deviceName, 'Connect and add');
  await expect(app.getControl('Add printer')).toBeVisible();
}

/** Waits for the toast titled `title`. */
export async function expectToast(app: AppPage, title: string) {
  await expect(app.getByTestId('toast').getByText(title, { exact: true })).toBeVisible({
    timeout: 20_000,
  });
}
