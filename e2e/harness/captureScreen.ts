import path from 'node:path';
import type { Page } from '@playwright/test';
import { type Language, languages } from '../../src/i18n';
import { durationsMs } from '../../src/theme';
import { AppDriver } from './AppDriver';
import { ROOT_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// The last size is the default viewport, so a capture ends where it began.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function saveContactSheet(page: Page, name: string, images: Buffer[]) {
  const sheet = await page.context().newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`
  );
  await sheet.setContent(
    `<body style="display: flex; align-items: start; gap: 8px; background: #777">${imageTags.join('')}`
  );
  await sheet.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    fullPage: true,
  });
  await sheet.close();
}

/**
 * Saves the current state at each size and in each language under
 * `screenshots/<name>/`, and all of them side by side as `screenshots/<name>.png`.
 */
export async function captureScreen(
  page: Page,
  name: string,
  currentLanguage: Language
) {
  const app = new AppDriver(page);
  const images: Buffer[] = [];

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of languages) {
      await app.setLanguage(language);
      await page.waitForTimeout(durationsMs.long);
      const fileName = `${viewport.width}x${viewport.height}-${language}.png`;
      images.push(
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, fileName),
        })
      );
    }
  }
  await app.setLanguage(currentLanguage);
  await saveContactSheet(page, name, images);
}
