import { expect, test } from './support/app-page';
import { VIEWPORTS } from './support/devices';

test.use({ viewport: VIEWPORTS.phone });

for (const sampleName of ['Major trauma in transit', 'ROSC in transit']) {
  test(`the handover of "${sampleName}" shows A to Treatment without scrolling`, async ({
    app,
  }) => {
    await app.pressDevControls(sampleName);
    await app.press('Job', 'Report', 'Handover', 'ETA', '15 min');
    await expect(app.getByTestId('handover-Age')).toBeInViewport({ ratio: 1 });
    await expect(app.getByTestId('handover-Treatment')).toBeInViewport({ ratio: 1 });
  });
}
