import { randomUUID } from 'node:crypto';
import type { PaymentSubmission } from '../src/api';
import { expect, test } from './fixtures';

const PAGE_SIZE = 30;

test('Home loads with one request', async ({ page, startSignedIn }) => {
  const paths: string[] = [];
  // Every request after sign-in has the token; Welcome's requests do not.
  page.on('request', (request) => {
    if (request.headers().authorization) {
      paths.push(new URL(request.url()).pathname);
    }
  });

  await startSignedIn({ balance: 5_000 });

  await expect(page.getByTestId('wallet-balance')).toHaveText('5,000 RWF');
  expect(paths).toEqual(['/v1/home']);
});

test('offline, Home keeps its balance under a banner until the network returns', async ({
  app,
  page,
  startSignedIn,
}) => {
  const banner = page.getByTestId('offline-banner');
  await startSignedIn({ balance: 5_000 });
  await expect(app.getText('5,000 RWF')).toBeVisible();

  await app.setNetworkConnected(false);
  await expect(banner).toHaveText(
    /offline. Showing activity saved at \d\d:\d\d/
  );
  await expect(app.getText('5,000 RWF')).toBeVisible();

  await app.setNetworkConnected(true);
  await expect(banner).toBeHidden();
});

test('History loads older transactions on scroll', async ({
  app,
  page,
  request,
  startSignedIn,
}) => {
  const { phone, pin, sessionToken } = await startSignedIn({ balance: 50_000 });
  for (let amount = 100; amount <= 100 + PAGE_SIZE; amount += 1) {
    const submission: PaymentSubmission = {
      details: { target: { type: 'airtime', account: phone }, amount },
      expectedTotal: amount,
      credential: { pin },
    };
    const response = await request.post('/v1/payments', {
      data: submission,
      headers: {
        Authorization: `Bearer ${sessionToken}`,
        'Idempotency-Key': randomUUID(),
      },
    });
    await expect(response).toBeOK();
  }
  await page.getByRole('tab', { name: 'History' }).click();
  const list = page.getByTestId('history-list');
  await expect(list.getByText('−130')).toBeVisible();
  await expect(app.getText('−100')).toBeHidden();

  await list.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(list.getByText('−100')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('the language chosen in Profile is saved on the server', async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn();
  await page.getByRole('tab', { name: 'Profile' }).click();
  const response = page.waitForResponse('**/v1/profile');

  await page.getByRole('radio', { name: 'Français' }).click();

  expect(await (await response).json()).toMatchObject({ language: 'fr' });
});
