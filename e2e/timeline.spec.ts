import { expect, test } from './support/app-page';

// The layout estimates the width of its text, so this checks the estimate against the real font.
for (const sample of ['Running trauma job', 'Job with 500 events']) {
  test(`no drawn labels overlap in "${sample}"`, async ({ app }) => {
    await app.pressDevControls(sample);
    await app.press('Job', 'Report', 'Timeline');
    const labels = app.getByTestId('timeline-chart').locator('text');
    await expect(labels.first()).toBeVisible();
    const boxes = await labels.evaluateAll((elements) =>
      elements.map((element) => ({
        ...element.getBoundingClientRect().toJSON(),
        text: element.textContent,
      })),
    );
    const overlaps = boxes.flatMap((a, index) =>
      boxes
        .slice(index + 1)
        .filter((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom)
        .map((b) => [a.text, b.text]),
    );
    expect(overlaps).toEqual([]);
  });
}
