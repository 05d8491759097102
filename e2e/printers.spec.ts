import { expect, test } from './support/app-page';
import {
  addPrinter,
  BIXOLON_DEVICE,
  expectToast,
  leavePrinters,
  openPrinters,
  ZEBRA_DEVICE,
} from './support/printer-steps';

test('a powered-off printer fails its shift check, and the report still shares', async ({
  app,
}) => {
  await openPrinters(app);
  await addPrinter(app, BIXOLON_DEVICE);
  await app.pressDevControls('Printer powered off');
  await app.setClock('10:05:00');

  await app.press('Shift check');
  await expect(app.getText('Checked 10:05 · connection failed')).toBeVisible();

  await leavePrinters(app);
  await app.press('Start Job', 'Job', 'Report', 'Print');
  await expect(app.getControl('Print')).toBeVisible();
  await expectToast(app, 'Printer not found');
  const { bytes } = await app.pressAndGetSharedFile('Share text');
  expect(bytes.toString()).toContain('SceneStamp: Job report');
});

test('Print with no saved printer leads to Add, and back to a report that prints', async ({
  app,
  page,
}) => {
  await app.pressDevControls('Running trauma job');
  await app.press('Job', 'Report', 'Handover', 'Print', ZEBRA_DEVICE, 'Connect and add', 'Print');
  await expect(app.getControl('Printed')).toBeVisible();

  await page.getByTestId('dev-handle').click();
  await expect(page.getByTestId('receipt')).toContainText(/ATMIST handover.*End of report/s);
});

test('the last shift check is on the Dashboard after a restart', async ({ app, page }) => {
  await app.setClock('07:02:00');
  await openPrinters(app);
  await addPrinter(app, ZEBRA_DEVICE);

  await page.reload();

  await expect(app.getText('Checked 07:02 · paper OK · 86%')).toBeVisible();
});
