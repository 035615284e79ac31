import type { Locator, Page } from '@playwright/test';
import { sampleCodes } from '../dev/sampleCodes';
import { expect } from './fixtures';
import { test } from './harness/loanSteps';

/** Counts the taps that the page receives during `steps`, until `goal` is visible. */
async function countTaps(
  page: Page,
  goal: Locator,
  steps: () => Promise<void>
) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await steps();
  await expect(goal).toBeVisible();
  return counter.evaluate((state) => state.tapCount);
}

function countTapsToPinSheet(page: Page, steps: () => Promise<void>) {
  const title = page.getByText(/^Enter your PIN to pay/);
  return countTaps(page, title, steps);
}

test('own airtime takes at most 4 taps', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });

  const tapCount = await countTapsToPinSheet(page, async () => {
    await app.pressButton('Airtime');
    await app.pressButton('1,000');
    await app.pressButton('Continue');
    await payment.getSubmitButton(1_000).click();
  });

  expect(tapCount).toBeLessThanOrEqual(4);
});

test('a fixed-amount QR code takes at most 2 taps', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });

  const tapCount = await countTapsToPinSheet(page, async () => {
    await app.pressButton('Scan');
    await page.getByTestId('camera-view').waitFor();
    await app.callControl('showQrCode', sampleCodes.fixedAmount);
    await payment.getSubmitButton(2_500).click();
  });

  expect(tapCount).toBeLessThanOrEqual(2);
});

test('the due installment takes at most 3 taps', async ({
  app,
  loans,
  page,
  payment,
  signInAgain,
  startSignedIn,
}) => {
  await loans.advanceClockTo(10, 1);
  const borrower = await startSignedIn();
  await loans.borrow(borrower);
  await loans.advanceClockTo(10, 1);
  await signInAgain(borrower);

  const tapCount = await countTapsToPinSheet(page, async () => {
    await app.pressButton('Repay');
    await app.pressButton('Continue');
    await payment.getSubmitButton(22_400).click();
  });

  expect(tapCount).toBeLessThanOrEqual(3);
});

test.describe('after an electricity purchase', () => {
  test.beforeEach(async ({ payment, startSignedIn }) => {
    const { pin } = await startSignedIn({ balance: 5_000 });
    await payment.submitElectricityPayment(2_000, pin);
    await payment.closeAndExpectWallet(3_000, 2);
  });

  test('repeating it takes at most 3 taps', async ({ app, page, payment }) => {
    const tapCount = await countTapsToPinSheet(page, async () => {
      await page.getByTestId('transaction-row').first().click();
      await app.pressButton('Pay again');
      await payment.getSubmitButton(2_000).click();
    });

    expect(tapCount).toBeLessThanOrEqual(3);
  });

  test('its token takes 1 tap', async ({ app, page, payment, t }) => {
    const tapCount = await countTaps(page, payment.getTokens(), () =>
      app.getText(t('home.lastToken')).click()
    );

    expect(tapCount).toBe(1);
  });
});
