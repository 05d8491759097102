/**
 * Runs in the page. Resolves to "stable" once any sheet is in view and three frames pass with no DOM
 * change, or to "sliding" as soon as a sheet moves.
 */
export async function waitForStableFrames() {
  const requiredFrameCount = 3;
  const getSheetTop = () => document.querySelector('[role="dialog"]')?.getBoundingClientRect().top;
  let stableFrameCount = 0;
  let isSliding = false;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < requiredFrameCount && !isSliding) {
    const previousTop = getSheetTop();
    await new Promise(requestAnimationFrame);
    const top = getSheetTop();
    isSliding = top !== undefined && previousTop !== undefined && top !== previousTop;
    stableFrameCount = (top ?? 0) < innerHeight ? stableFrameCount + 1 : 0;
  }
  observer.disconnect();
  return isSliding ? 'sliding' : 'stable';
}
