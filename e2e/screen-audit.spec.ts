import { getDeviceInsets } from '../dev/device-insets';
import { ALL_SCENARIOS } from './scenarios/all-scenarios';
import { expect, test } from './support/app-page';
import { VIEWPORTS } from './support/devices';
import { findClippedText, findContrastProblems, findTargetProblems } from './support/screen-audit';
import { findVisibilityProblems } from './support/visibility-audit';

// Contrast depends on the theme and not on the size, so it is checked once per theme.
const SETUPS = [
  {
    name: 'small phone, dark',
    checks: [findTargetProblems, findContrastProblems],
    use: { viewport: VIEWPORTS.smallPhone, colorScheme: 'dark', navigationBar: 'buttons' },
  },
  {
    name: 'phone, light',
    checks: [findTargetProblems, findContrastProblems],
    use: { viewport: VIEWPORTS.phone },
  },
  { name: 'tablet, light', checks: [findTargetProblems], use: { viewport: VIEWPORTS.tablet } },
  { name: 'phone, 130% text', checks: [], use: { viewport: VIEWPORTS.phone, fontScale: 1.3 } },
  {
    name: 'small phone, 200% text',
    checks: [],
    use: { viewport: VIEWPORTS.smallPhone, fontScale: 2 },
  },
] as const;

for (const { name: setupName, checks, use } of SETUPS) {
  test.describe(setupName, () => {
    test.use(use);
    for (const { name, runScenario } of ALL_SCENARIOS) {
      test(`${name} passes the screen audit`, async ({ app, page, navigationBar }) => {
        test.slow();
        const insets = getDeviceInsets(page.viewportSize()!, navigationBar);
        async function findProblems() {
          await app.waitForAnimations();
          const problems = await page.evaluate(findVisibilityProblems, insets);
          for (const check of [findClippedText, ...checks]) problems.push(...(await check(page)));
          return problems;
        }
        await runScenario(app, async (stateName) => {
          const problems = await findProblems();
          // A query can answer between two checks, so a problem must be found twice.
          expect.soft(problems.length > 0 ? await findProblems() : [], stateName).toEqual([]);
        });
      });
    }
  });
}
