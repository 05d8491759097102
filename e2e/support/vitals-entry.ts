import type { AppPage } from './app-page';

/** Returns the label of each keypad press in `keys`, where a space stands for Next. */
export function getKeyLabels(keys: string) {
  const labels: Record<string, string> = { ' ': 'Next', '.': 'Decimal point', T: 'T, tube' };
  return [...keys].map((key) => labels[key] ?? key);
}

/** True if the open vitals form shows oxygen and ACVPU on a second step. */
export async function isTwoStepForm(app: AppPage) {
  await app.getControl('Next').waitFor();
  return app.getControl('Oxygen, ACVPU').isVisible();
}
