import type { Page } from '@playwright/test';

/** Describes each visible text that splits a word, overflows or hides an amount. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const WORD_PATTERN = /[\p{L}\p{N}]+(?:[,\u00a0]\d{3})*/gu;
    const AMOUNT_PATTERN = /^\d{1,3}(?:[,\u00a0]\d{3})+$/;
    const TOLERANCE_PIXELS = 1;

    function isInHorizontalScroller(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement))
      );
    }

    /** Returns the text element that `numberOfLines` limits, if any. */
    function findTruncatingElement(element: Element | null): Element | null {
      if (element === null) {
        return null;
      }
      return getComputedStyle(element).textOverflow === 'ellipsis'
        ? element
        : findTruncatingElement(element.parentElement);
    }

    function isOutside(inner: DOMRect, outer: DOMRect) {
      return (
        inner.left < outer.left - TOLERANCE_PIXELS ||
        inner.right > outer.right + TOLERANCE_PIXELS ||
        inner.top > outer.bottom - TOLERANCE_PIXELS
      );
    }

    function findWordDefect(word: Range, element: Element) {
      const bounds = word.getBoundingClientRect();
      const truncatingElement = findTruncatingElement(element);
      if (
        truncatingElement &&
        isOutside(bounds, truncatingElement.getBoundingClientRect())
      ) {
        return AMOUNT_PATTERN.test(word.toString())
          ? 'truncated amount'
          : undefined;
      }
      const lineTops = new Set(
        Array.from(word.getClientRects(), (rect) => Math.round(rect.top))
      );
      if (lineTops.size > 1) {
        return 'split word';
      }
      const screenBounds = new DOMRect(0, 0, innerWidth, Infinity);
      return isOutside(bounds, screenBounds) && !isInHorizontalScroller(element)
        ? 'off screen'
        : undefined;
    }

    const defects: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement!;
      if (!element.checkVisibility({ opacityProperty: true })) {
        continue;
      }
      for (const match of node.textContent!.matchAll(WORD_PATTERN)) {
        const word = new Range();
        word.setStart(node, match.index);
        word.setEnd(node, match.index + match[0].length);
        const defect = findWordDefect(word, element);
        if (defect) {
          defects.push(`${defect} "${match[0]}" in "${node.textContent}"`);
        }
      }
    }
    return defects;
  });
}
