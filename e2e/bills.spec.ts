import type { BundleList } from '../src/api';
import { expect } from './fixtures';
import { test } from './harness/paymentSteps';
import { lookupTax, taxReferences } from './harness/taxSteps';

test('buys a voice bundle for a number of the other network', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await app.pressButton('Bundles');
  await payment.enterOtherNumber('0720000142');
  await app.pressButton('Continue');
  await page.getByRole('radio', { name: 'Voice calls' }).click();
  await app.getText('250 min').click();

  await payment.authorize(200, pin);

  await payment.expectSuccess('bundle');
  await expect(app.getText('Network B')).toBeVisible();
  await payment.closeAndExpectWallet(4_800, 2);
});

test('an outdated bundle price is refused, and the catalog is refreshed', async ({
  app,
  page,
  startSignedIn,
}) => {
  await startSignedIn({ balance: 5_000 });
  await page.route('**/v1/bundles', async (route) => {
    const { items }: BundleList = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: items.map((bundle) => ({ ...bundle, price: 100 })) },
    });
  });
  await app.pressButton('Bundles');
  await app.getText('3 GB').click();
  await expect(app.getText(/now costs 2,000\sRWF/)).toBeVisible();

  await page.unroute('**/v1/bundles');
  await app.pressButton('Back');

  await expect(app.getButton(/^3 GB.*2,000/)).toBeVisible();
});

test('a tax paid in full is then shown as already paid', async ({
  app,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 50_000 });
  const reference = taxReferences.createFullOnly();
  await lookupTax(app, payment, reference);
  await expect(app.getText('Trading licence')).toBeVisible();
  await expect(app.getButton('Pay part of it')).toBeHidden();
  await app.pressButton('Pay in full');
  await payment.authorize(30_000, pin);
  await payment.expectSuccess('tax');
  await payment.closeAndExpectWallet(20_000, 2);

  await lookupTax(app, payment, reference);

  await expect(app.getText(/already paid/)).toBeVisible();
  await expect(app.getButton('Pay in full')).toBeHidden();
});

test('a partial payment lowers the amount due', async ({
  app,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 50_000 });
  const reference = taxReferences.createPartial();
  await lookupTax(app, payment, reference);
  await app.pressButton('Pay part of it');
  await payment.enterAmount(200);
  await expect(app.getText(/Enter 1,000 to 120,000\sRWF/)).toBeVisible();
  await app.typeOnKeypad('00');
  await app.pressButton('Continue');
  await payment.authorize(20_000, pin);
  await payment.expectSuccess('tax');
  await payment.closeAndExpectWallet(30_000, 2);

  await lookupTax(app, payment, reference);

  await expect(page.getByTestId('tax-amount-due')).toHaveText(
    payment.formatAmount(100_000)
  );
});

test('an unknown tax reference is named under its field', async ({
  app,
  payment,
  startSignedIn,
}) => {
  await startSignedIn();

  await lookupTax(app, payment, taxReferences.unknown);

  await expect(app.getText(/couldn’t find this reference/)).toBeVisible();
});
