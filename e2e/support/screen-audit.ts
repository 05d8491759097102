import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 64;

/** The labels of the actions that must be in reach of the thumb. */
const PRIMARY_ACTION_PATTERNS = [
  /^(Start Job|Next phase|Now \d|New vitals|Save\b|Add printer)/,
  /^(Timings|Drugs|Interventions|Arrest|Vitals|Notes)$/,
  /^(Share text|Export|Print|Select all)( |$)/,
];

/** Runs in the page. Returns one message per control that breaks a rule. */
function findControlProblems({
  minSize,
  primaryPatterns,
}: {
  minSize: number;
  primaryPatterns: string[];
}) {
  const app = document.querySelector('[data-testid="app"]')!;
  const controlRoles = ['button', 'tab', 'radio', 'switch', 'checkbox'];
  const isDashboard = app.querySelector(
    '[role="tab"][aria-label="Dashboard"][aria-selected="true"]',
  );
  const isArrestPane = app.querySelector('[role="tab"][aria-label="Arrest"][aria-selected="true"]');
  const problems: string[] = [];

  for (const element of app.querySelectorAll<HTMLElement>(
    '[tabindex="0"], button, input, textarea',
  )) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const label = element.ariaLabel ?? '';
    const { top, height } = element.getBoundingClientRect();
    const isField = element.matches('input, textarea');
    if (!label || !(isField || controlRoles.includes(element.role ?? ''))) {
      problems.push(`No role or label: ${element.outerHTML.slice(0, 120)}`);
    }
    if (element.offsetWidth < minSize || element.offsetHeight < minSize) {
      problems.push(`"${label}" is ${element.offsetWidth}×${element.offsetHeight}`);
    }
    const isPrimary =
      primaryPatterns.some((pattern) => new RegExp(pattern).test(label)) ||
      (label === 'Handover' && element.role === 'button') ||
      (isDashboard && ['Mark', 'Undo'].includes(label)) ||
      (isArrestPane &&
        /^(Shock|ROSC|Adrenaline)/.test(label) &&
        !element.closest('[role="dialog"]')) ||
      element.closest('[data-testid="sheet-footer"]');
    const centerY = top + height / 2;
    if (isPrimary && (centerY < innerHeight / 2 || centerY > innerHeight)) {
      problems.push(`Primary action "${label}" is outside the lower half`);
    }
  }
  return problems;
}

/** Runs in the page. Returns one message per word that is cut off or split across lines. */
function findClippedWords() {
  const tolerance = 2;
  const problems: string[] = [];
  const walker = document.createTreeWalker(
    document.querySelector('[data-testid="app"]')!,
    NodeFilter.SHOW_TEXT,
  );

  function isClipped(rect: DOMRect, element: Element) {
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      const isBoundary = overflowX === 'hidden' || parent.matches('[tabindex="0"]');
      if (
        isBoundary &&
        (rect.left < bounds.left - tolerance || rect.right > bounds.right + tolerance)
      )
        return true;
      if (overflowY === 'auto') return false;
      const centerY = rect.top + rect.height / 2;
      if (isBoundary && (centerY < bounds.top || centerY > bounds.bottom)) return true;
    }
    return false;
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    for (const word of node.textContent!.matchAll(/[\p{L}\d×]+(?:[:.]\d+)*/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
      if (lineCount > 1) problems.push(`"${word[0]}" is split across lines`);
      else if (isClipped(range.getBoundingClientRect(), element))
        problems.push(`"${word[0]}" is cut off`);
    }
  }
  return problems;
}

export async function findContrastProblems(page: Page) {
  // The builder evaluates `axeSource` on every call, and the real one is over a megabyte.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .include('[data-testid="app"]')
    .options({
      runOnly: ['color-contrast'],
      resultTypes: ['violations'],
      // 4.5:1 for large text too, where WCAG allows 3:1.
      checks: {
        'color-contrast': {
          options: { contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } } },
        },
      },
    } as Parameters<AxeBuilder['options']>[0])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, any }) => `${any[0]?.message}: ${html.slice(-80)}`),
  );
}

export function findClippedText(page: Page) {
  return page.evaluate(findClippedWords);
}

export function findTargetProblems(page: Page) {
  const primaryPatterns = PRIMARY_ACTION_PATTERNS.map(({ source }) => source);
  return page.evaluate(findControlProblems, { minSize: MIN_TARGET_SIZE, primaryPatterns });
}
