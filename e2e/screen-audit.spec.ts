import { ALL_SCENARIOS } from './scenarios/all-scenarios';
import { expect, test } from './support/app-page';
import { auditScreen, auditText } from './support/screen-audit';

const SMALL_PHONE = { width: 360, height: 640 };

const SETUPS = [
  {
    name: 'small phone, dark',
    audit: auditScreen,
    use: { viewport: SMALL_PHONE, colorScheme: 'dark' },
  },
  { name: 'phone, light', audit: auditScreen, use: { viewport: { width: 390, height: 844 } } },
  { name: 'tablet, light', audit: auditScreen, use: { viewport: { width: 1180, height: 820 } } },
  {
    name: 'small phone, 200% text',
    audit: auditText,
    use: { viewport: SMALL_PHONE, fontScale: 2 },
  },
] as const;

for (const { name: setupName, audit, use } of SETUPS) {
  test.describe(setupName, () => {
    test.use(use);
    for (const { name, runScenario } of ALL_SCENARIOS) {
      test(`${name} passes the screen audit`, async ({ app, page }) => {
        test.slow();
        const problems: string[] = [];
        await runScenario(app, async (stateName) => {
          await app.waitForAnimations();
          problems.push(...(await audit(page)).map((problem) => `${stateName}: ${problem}`));
        });
        expect(problems).toEqual([]);
      });
    }
  });
}
