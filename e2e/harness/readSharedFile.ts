import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Presses a button, and returns the file that the preview's share sheet downloads. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    new AppDriver(page).pressButton(buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
