import { ALL_SCENARIOS } from './scenarios/all-scenarios';
import { test } from './support/app-page';

for (const { name, runScenario } of ALL_SCENARIOS) {
  test(name, async ({ app, page }, { project }) => {
    await runScenario(app, async (stateName) => {
      await app.waitForAnimations();
      await page.screenshot({
        path: `screenshots/${project.name}/${stateName}.png`,
        style: '[data-testid="dev-handle"] { display: none }',
      });
    });
  });
}
