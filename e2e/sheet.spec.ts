import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { test } from './harness/paymentSteps';

/** Drags the open sheet's title down, slowly enough not to count as a flick. */
async function dragSheet(page: Page, distance: number) {
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y, width, height } = (await title.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {
    steps: distance,
  });
  await page.mouse.up();
}

test.beforeEach(async ({ payment, startSignedIn }) => {
  await startSignedIn({ balance: 5_000 });
  await payment.openAirtimeConfirm(1_000);
  await payment.getSubmitButton(1_000).click();
});

test('a long drag closes the sheet', async ({ page }) => {
  await dragSheet(page, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short drag returns the sheet to the bottom edge', async ({ page }) => {
  await dragSheet(page, 40);

  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});
