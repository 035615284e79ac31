import { Dimensions, type TextProps } from 'react-native';

// react-native-web gives this attribute to each outermost Text and to each TextInput.
const TEXT_SELECTOR = '[dir="auto"]';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Reads the props of the element's Text: react-native-web keeps them out of the DOM. */
function getMaxFontScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber')
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
}

function scaleTexts(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      TEXT_SELECTOR
    )) {
      if (scaledElements.has(element)) {
        continue;
      }
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function reportFontScale(fontScale: number) {
  const getDimensions = Dimensions.get;
  // useWindowDimensions needs the same object until the window changes.
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** Applies a phone's font size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale: number) {
  if (fontScale !== 1) {
    reportFontScale(fontScale);
    scaleTexts(fontScale);
  }
}
