import { test } from './support/app-page';
import { ALL_TOURS } from './tours/all-tours';

for (const { name, runTour } of ALL_TOURS) {
  test(name, async ({ app, page }, { project }) => {
    await runTour(app, async (stateName) => {
      await app.waitForAnimations();
      await page.screenshot({
        path: `screenshots/${project.name}/${stateName}.png`,
        style: '[data-testid="dev-handle"] { display: none }',
      });
    });
  });
}
