import { Dimensions } from 'react-native';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const TEXT_COMPONENT_DEPTH = 6;

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the component's props. */
function findMaxFontScale(element: Element): number | undefined {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber: Fiber | null | undefined = hostFiber;
  for (let depth = 0; fiber && depth < TEXT_COMPONENT_DEPTH; depth += 1) {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale) return maxFontScale;
    fiber = fiber.return;
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const maxFontScale = findMaxFontScale(element);
  if (!maxFontScale || element.dataset.scaledClasses === element.className) return;
  element.dataset.scaledClasses = element.className;
  Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, maxFontScale);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Imitates the system font size setting, which a browser does not have. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'))
      scaleText(element, fontScale);
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
