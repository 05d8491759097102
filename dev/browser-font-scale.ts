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

/** Reads every size before it writes any, so that the browser recalculates styles once. */
function scaleNewText(fontScale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'),
  ].filter((element) => element.dataset.scaledClasses !== element.className);
  const texts = elements.flatMap((element) => {
    element.dataset.scaledClasses = element.className;
    const maxFontScale = findMaxFontScale(element);
    return maxFontScale ? [{ element, scale: Math.min(fontScale, maxFontScale) }] : [];
  });
  for (const { element } of texts) Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const updates = texts.map(({ element, scale }) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const sizes = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
    return { element, sizes };
  });
  for (const { element, sizes } of updates) Object.assign(element.style, sizes);
}

/** Imitates the system font size setting, which a browser does not have. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
