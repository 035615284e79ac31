import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { i18n, type Language, languages } from '../../src/i18n';
import { AppDriver } from './AppDriver';
import { findLayoutDefects } from './findLayoutDefects';
import { ROOT_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// The last size is the default viewport, so a capture ends where it began.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

// A resize takes one frame to reach the app, one to measure and one to paint.
const LAYOUT_FRAME_COUNT = 3;

export interface CaptureOptions {
  /** Waits for the loading placeholder, instead of waiting for it to go. */
  isLoading?: boolean;
  /** Scrolled to the top at each size and in each language. */
  scrollTarget?: Locator;
}

// Opening a page costs more than the six screenshots of a state.
const sheetPages = new WeakMap<Page, Page>();

/** Saves `images` side by side as `screenshots/<name>.png`. */
export async function saveContactSheet(
  page: Page,
  name: string,
  images: Buffer[]
) {
  const sheet = sheetPages.get(page) ?? (await page.context().newPage());
  sheetPages.set(page, sheet);
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius: 16px" src="data:image/png;base64,${image.toString('base64')}">`
  );
  await sheet.setContent(
    `<!doctype html><body style="display: flex; align-items: start; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #444">${imageTags.join('')}`
  );
  await sheet.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    fullPage: true,
  });
  // Chromium limits a background page to one frame a second once it animates.
  await page.bringToFront();
}

export function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/**
 * Saves the current state at each size and in each language under
 * `screenshots/<name>/`, and all of them side by side as `screenshots/<name>.png`.
 * A layout defect fails the test, after its remaining captures.
 */
export async function captureScreen(
  page: Page,
  name: string,
  currentLanguage: Language,
  { isLoading = false, scrollTarget }: CaptureOptions = {}
) {
  const app = new AppDriver(page);
  const images: Buffer[] = [];
  const placeholder = page.getByRole('progressbar', {
    name: i18n.t('common.loading', { lng: currentLanguage }),
    exact: true,
  });
  await waitForLayout(page);
  await expect(placeholder.first()).toBeVisible({ visible: isLoading });
  // A handle, because a locator's text matches in one language only.
  const scrollElement = await scrollTarget?.elementHandle();

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of languages) {
      await app.setLanguage(language);
      await waitForLayout(page);
      await scrollElement?.evaluate((element) => element.scrollIntoView());
      const fileName = `${viewport.width}x${viewport.height}-${language}.png`;
      images.push(
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, fileName),
        })
      );
      expect
        .soft(await findLayoutDefects(page), `${name}/${fileName}`)
        .toEqual([]);
    }
  }
  await app.setLanguage(currentLanguage);
  await saveContactSheet(page, name, images);
}
