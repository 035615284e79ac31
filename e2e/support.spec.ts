import { readFile } from 'node:fs/promises';
import { expect, type TestAccount } from './fixtures';
import { createPdf, test } from './harness/supportSteps';

let account: TestAccount;

test.beforeEach(async ({ startSignedIn }) => {
  account = await startSignedIn({ balance: 5_000 });
});

test('a ticket is mailed, answered and continued', async ({
  app,
  control,
  support,
}) => {
  await support.openForm();
  await support.fillForm('Missing token', 'No SMS arrived.');
  await app.pressButton('Send message');
  await expect(app.getText(/We have your message/)).toBeVisible();

  const mail = await support.readMail(account.phone);
  expect(mail.text).toContain('> No SMS arrived.');
  await control.answerTicket(mail.number, 'We resent it.');
  await expect(app.getText('We resent it.')).toBeVisible();
  expect(await app.callControl('listNotifications')).toEqual([]);

  await support.getField('Your reply').fill('Thank you.');
  await app.pressButton('Send message');
  await expect(support.getField('Your reply')).toHaveValue('');
  await expect(app.getText('Thank you.')).toBeVisible();
});

test('an attachment downloads unchanged', async ({ app, page, support }) => {
  const file = createPdf('bill.pdf', 200_000);
  await support.openForm();
  await support.fillForm('My bill', 'See the file.');
  await support.attach(file);
  await app.pressButton('Send message');

  const download = page.waitForEvent('download');
  await app.pressButton(/^ticket-\d+-1\.pdf$/);

  const content = await readFile(await (await download).path());
  expect(content.equals(file.buffer)).toBe(true);
});

test('a refused attachment names the limit and keeps the text', async ({
  app,
  support,
}) => {
  await support.openForm();
  await support.fillForm('My bill', 'See the file.');

  await support.attach(createPdf('large.pdf', 5 * 1024 * 1024 + 1));
  await expect(app.getText(/at most 5\sMB/)).toBeVisible();
  await support.attach(
    { ...createPdf('notes.pdf'), buffer: Buffer.from('Plain text') },
    ...['2.pdf', '3.pdf', '4.pdf'].map((name) => createPdf(name))
  );
  await expect(app.getText(/at most 3 files/)).toBeVisible();
  await app.pressButton('Send message');

  await expect(app.getText(/JPEG, PNG, WebP/)).toBeVisible();
  await expect(support.getField('Message')).toHaveValue('See the file.');
});

test('a lost response and a restart keep the text and create one ticket', async ({
  app,
  page,
  support,
}) => {
  await support.openForm();
  await support.fillForm('Missing token', 'No SMS arrived.');
  await page.route(
    (url) => url.pathname === '/v1/tickets',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await app.pressButton('Send message');
  await support.readMail(account.phone);

  await app.launch();
  await app.typeOnKeypad(account.pin);
  await support.openForm();
  await expect(support.getField('Message')).toHaveValue('No SMS arrived.');
  await app.pressButton('Send message');
  await app.getText(/We have your message/).waitFor();
  await app.pressButton('Back');

  await expect(page.getByTestId('ticket')).toHaveCount(1);
});

test('Get help links the ticket to the receipt', async ({
  app,
  page,
  support,
}) => {
  await page.getByTestId('transaction-row').first().click();
  await app.pressButton('Get help with this payment');
  await support.getField('Message').fill('I paid twice.');
  await app.pressButton('Send message');

  await expect(app.getButton('See the payment')).toBeVisible();
  expect((await support.readMail(account.phone)).text).toContain(
    'Transaction: '
  );
});
