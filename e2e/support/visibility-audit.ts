import type { Insets } from '../../dev/device-insets';

/**
 * Runs in the page. Returns one message per control or figure that is clipped or covered, unless it
 * is in a list that shows that it scrolls, and one per focused field or error that is out of view.
 */
export function findVisibilityProblems(insets: Insets) {
  type Box = Pick<DOMRect, 'top' | 'right' | 'bottom' | 'left'>;
  const tolerance = 1.5;
  const minScrollerLength = 63;
  /** The scroll cue ignores a hidden length that is only the content's padding. */
  const paddingLength = 9;
  const app = document.querySelector('[data-testid="app"]')!;
  const safeArea = {
    top: insets.top,
    bottom: innerHeight - insets.bottom,
    left: 0,
    right: innerWidth,
  };
  const problems: string[] = [];

  function queryDisplayed(selector: string) {
    return [...app.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  }

  function getName(element: Element) {
    return `"${element.ariaLabel ?? element.textContent!.slice(0, 40)}"`;
  }

  function intersectBoxes(a: Box, b: Box): Box {
    return {
      top: Math.max(a.top, b.top),
      right: Math.min(a.right, b.right),
      bottom: Math.min(a.bottom, b.bottom),
      left: Math.max(a.left, b.left),
    };
  }

  function getLoss(box: Box, part: Box) {
    return Math.max(
      part.top - box.top,
      box.bottom - part.bottom,
      part.left - box.left,
      box.right - part.right,
    );
  }

  function getScrollAxis(element: Element) {
    if (!(element instanceof HTMLDivElement)) return null;
    const { overflowX, overflowY } = getComputedStyle(element);
    if (overflowY === 'auto' && element.scrollHeight - element.clientHeight >= paddingLength)
      return 'y';
    if (overflowX === 'auto' && element.scrollWidth - element.clientWidth >= paddingLength)
      return 'x';
    return null;
  }

  /** Returns the part of `box` in view, and whether anything but scrolling hides the rest. */
  function clipBox(element: Element, box: Box) {
    let part = box;
    let isClipped = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflow === 'visible') continue;
      const nextPart = intersectBoxes(part, parent.getBoundingClientRect());
      if (nextPart.top >= nextPart.bottom || nextPart.left >= nextPart.right)
        return { part: null, isClipped: isClipped || !getScrollAxis(parent) };
      isClipped ||= !getScrollAxis(parent) && getLoss(part, nextPart) > tolerance;
      part = nextPart;
    }
    return {
      part,
      isClipped: isClipped || getLoss(part, intersectBoxes(part, safeArea)) > tolerance,
    };
  }

  function isOpaque(element: Element) {
    const { backgroundColor } = getComputedStyle(element);
    return backgroundColor !== 'rgba(0, 0, 0, 0)' || element.matches('[tabindex="0"]');
  }

  function findCover(element: Element, { top, right, bottom, left }: Box) {
    const margin = 5;
    if (Math.min(bottom - top, right - left) <= 2 * margin) return undefined;
    const xValues = [left + margin, (left + right) / 2, right - margin];
    const yValues = [top + margin, (top + bottom) / 2, bottom - margin];
    return xValues
      .flatMap((x) => yValues.map((y) => document.elementsFromPoint(x, y)))
      .flatMap((stack) => stack.slice(0, Math.max(0, stack.indexOf(element))))
      .find(
        (other) =>
          app.contains(other) &&
          !element.contains(other) &&
          !other.closest('[data-testid^="scroll-cue"]') &&
          isOpaque(other),
      );
  }

  /** The digits of a figure are shorter than its line. */
  function getFigureBox(element: Element): Box {
    const { top, right, bottom, left } = element.getBoundingClientRect();
    const leading = parseFloat(getComputedStyle(element).fontSize) * 0.15;
    return { top: top + leading, right, bottom: bottom - leading, left };
  }

  function checkItem(element: Element, box: Box) {
    const { part, isClipped } = clipBox(element, box);
    const cover = part && findCover(element, part);
    if (isClipped) problems.push(`${getName(element)} is clipped`);
    else if (cover) problems.push(`${getName(element)} is covered by ${getName(cover)}`);
  }

  // Hit testing skips a view that takes no touches, although it can still cover another.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '[data-testid="app"] * { pointer-events: auto !important }';
  for (const control of queryDisplayed('[tabindex="0"], button, input, textarea'))
    checkItem(control, control.getBoundingClientRect());
  for (const figure of queryDisplayed('[style*="tabular-nums"]'))
    checkItem(figure, getFigureBox(figure));
  style.remove();

  for (const scroller of queryDisplayed('div')) {
    const axis = getScrollAxis(scroller);
    if (!axis) continue;
    // KeyboardAwareScrollView puts one more view between the frame and the scroller.
    const frames = [scroller.parentElement, scroller.parentElement!.parentElement];
    if (!frames.some((frame) => frame?.querySelector(':scope > [data-testid^="scroll-cue"]')))
      problems.push(`The list ${getName(scroller)} does not show that it scrolls`);
    if (axis === 'y' && scroller.clientHeight < minScrollerLength)
      problems.push(`The list ${getName(scroller)} is only ${scroller.clientHeight} high`);
  }

  for (const field of queryDisplayed('input:focus, [data-testid="focused-field"]')) {
    const box = field.getBoundingClientRect();
    const { part } = clipBox(field, box);
    if (!part || getLoss(box, part) > tolerance)
      problems.push(`The focused field ${getName(field)} is out of view`);
  }
  // A multi-line field can be taller than its list.
  for (const field of queryDisplayed('textarea:focus')) {
    if (!clipBox(field, field.getBoundingClientRect()).part)
      problems.push(`The focused field ${getName(field)} is out of view`);
  }
  return problems;
}
