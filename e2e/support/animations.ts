/**
 * Runs in the page. Resolves to "stable" once any sheet is in view and three frames pass with no DOM
 * change, or to "animating" as soon as a sheet's container is restyled.
 */
export async function waitForStableFrames() {
  const requiredFrameCount = 3;
  const findSheet = () => document.querySelector('[role="dialog"]');
  let stableFrameCount = 0;
  let isAnimating = false;
  const observer = new MutationObserver((mutations) => {
    stableFrameCount = 0;
    isAnimating ||= mutations.some(
      ({ target, attributeName }) => attributeName === 'style' && target.contains(findSheet()),
    );
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < requiredFrameCount && !isAnimating) {
    await new Promise(requestAnimationFrame);
    const sheetTop = findSheet()?.getBoundingClientRect().top ?? 0;
    stableFrameCount = sheetTop < innerHeight ? stableFrameCount + 1 : 0;
  }
  observer.disconnect();
  return isAnimating ? 'animating' : 'stable';
}
