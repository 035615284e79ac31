import { test } from '../harness/paymentSteps';
import { lookupTax, taxReferences } from '../harness/taxSteps';

test('bundles', async ({
  app,
  captureScreen,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 184_500 });
  await page.route('**/v1/bundles', (route) =>
    route.fulfill({ json: { items: [] } })
  );
  await app.pressButton('Bundles');
  await app.getButton('Buy airtime').waitFor();
  await captureScreen('bundles-empty');
  await page.unroute('**/v1/bundles');
  await app.pressButton('Back');
  await app.pressButton('Bundles');
  await app.getText('3 GB').waitFor();
  await captureScreen('bundles');
  await app.getText('3 GB').click();
  await payment.getSubmitButton(2_000).waitFor();
  await captureScreen('bundles-confirm');
  await payment.authorize(2_000, pin);
  await payment.expectSuccess('bundle');
  await captureScreen('bundles-receipt');
});

test('tax', async ({ app, captureScreen, page, payment, startSignedIn }) => {
  await startSignedIn({ balance: 184_500 });
  await lookupTax(app, payment, taxReferences.unknown);
  await app.getText(/couldn’t find/).waitFor();
  await captureScreen('tax-not-found');
  await payment.getField('Tax reference').fill(taxReferences.paid);
  await app.pressButton('Find my tax');
  await app.getText(/already paid/).waitFor();
  await captureScreen('tax-already-paid');
  await page.route('**/v1/recipient-lookups', async (route) => {
    const bill = await (await route.fetch()).json();
    const name = 'Marie-Immaculée Nyirahabimana Mukamurenzi';
    await route.fulfill({ json: { ...bill, name, maxAmount: 9_999_999 } });
  });
  await payment.getField('Tax reference').fill(taxReferences.createPartial());
  await app.pressButton('Find my tax');
  await app.getButton('Pay in full').waitFor();
  await captureScreen('tax-bill');
  await app.pressButton('Pay part of it');
  await captureScreen('tax-part');
});
