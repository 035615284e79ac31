import { expect, test } from './fixtures';

test('the dev panel shows the code of a new SMS', async ({
  page,
  readCode,
  request,
}) => {
  const phone = '+250780000901';
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await request.post('/v1/one-time-codes', {
    data: { phone, purpose: 'sign_in', language: 'en' },
  });

  const smsLog = page.getByRole('region', { name: 'SMS log' });
  await expect(
    smsLog.getByRole('button', { name: await readCode(phone) })
  ).toBeVisible();
});

test('each tab of the dev panel loads its sections', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await page.getByRole('tabpanel').waitFor();

  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    const panel = page.getByRole('tabpanel', { name: await tab.innerText() });
    await expect(panel.getByRole('region').first()).toBeVisible();
    await expect(panel).not.toContainText('Waiting for the dev server');
  }
});

test('a narrow viewport shows the app without the dev panel', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByTitle('Agaseke')).toBeVisible();
  await expect(page.getByLabel('Dev panel')).toBeHidden();
});

test('a signed-in app opens the event socket', async ({
  page,
  startSignedIn,
}) => {
  const socket = page.waitForEvent('websocket');

  await startSignedIn();

  expect((await socket).url()).toMatch(/\/v1\/events$/);
});
