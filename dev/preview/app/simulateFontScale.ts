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
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Multiplies a length, unless it already is a product. */
function scaleLength(
  element: HTMLElement,
  property: 'fontSize' | 'lineHeight',
  fontScale: number
) {
  if (!element.style[property].startsWith('calc(')) {
    const length = getComputedStyle(element)[property];
    if (length !== 'normal') {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style[property] = `calc(${length} * ${scale})`;
    }
  }
}

function scaleTexts(fontScale: number) {
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleLength(text, 'fontSize', fontScale);
      scaleLength(text, 'lineHeight', fontScale);
    }
  }).observe(document.body, {
    attributeFilter: ['style'],
    childList: true,
    subtree: true,
  });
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
