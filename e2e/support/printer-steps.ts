import { type AppPage, expect } from './app-page';

export const BIXOLON_DEVICE = /^SPP-R310_050123/;
export const ZEBRA_DEVICE = /^XXZSV231200456/;

export async function openPrinters(app: AppPage) {
  await app.press('Settings', /^Printers/);
}

/** Goes to the Dashboard. A tablet shows the page inside the Settings tab, with no Back button. */
export async function leavePrinters(app: AppPage) {
  if (await app.getControl('Back').isVisible()) await app.press('Back');
  await app.press('Dashboard');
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
