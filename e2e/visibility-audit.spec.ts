import { expect, type Page, test } from '@playwright/test';

import { findVisibilityProblems } from './support/visibility-audit';

const BUTTON = '<button aria-label="Shock" style="height: 100px; width: 100px"></button>';
const LIST = `<div style="height: 80px; overflow-y: auto">${BUTTON}<input aria-label="Dose" style="display: block"></div>`;
const CUE = '<div data-testid="scroll-cue-down"></div>';

async function auditHtml(page: Page, html: string, top = 0) {
  await page.setContent(`<div data-testid="app">${html}</div>`);
  return page.evaluate(findVisibilityProblems, { top, bottom: 0, left: 0, right: 0 });
}

test('the audit reports a clipped control', async ({ page }) => {
  const html = `<div style="height: 50px; overflow: hidden">${BUTTON}</div>`;
  expect(await auditHtml(page, html)).toEqual(['"Shock" is clipped']);
});

test('the audit reports a control under the status bar', async ({ page }) => {
  expect(await auditHtml(page, BUTTON, 47)).toEqual(['"Shock" is clipped']);
});

test('the audit reports a figure covered by a view that takes no touches', async ({ page }) => {
  const html = `<p style="font-variant: tabular-nums; font-size: 40px; margin: 0">35:37</p>
    <p style="position: fixed; inset: 0 50% 0 0; margin: 0; background: red; pointer-events: none">Saved</p>`;
  expect(await auditHtml(page, html)).toEqual(['"35:37" is covered by "Saved"']);
});

test('the audit reports a list that does not show that it scrolls', async ({ page }) => {
  expect(await auditHtml(page, LIST)).toEqual(['The list "" does not show that it scrolls']);
});

test('the audit accepts a clipped control in a list that shows that it scrolls', async ({
  page,
}) => {
  expect(await auditHtml(page, LIST + CUE)).toEqual([]);
});

test('the audit reports a focused field that is scrolled out of view', async ({ page }) => {
  const focus = '<script>document.querySelector("input").focus({ preventScroll: true })</script>';
  expect(await auditHtml(page, LIST + CUE + focus)).toEqual([
    'The focused field "Dose" is out of view',
  ]);
});
