/** Runs in the page. Resolves once any sheet is in view and three frames pass with no DOM change. */
export async function waitForStableFrames() {
  const requiredFrameCount = 3;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    const sheetTop = document.querySelector('[role="dialog"]')?.getBoundingClientRect().top ?? 0;
    stableFrameCount = sheetTop < innerHeight ? stableFrameCount + 1 : 0;
  }
  observer.disconnect();
}
