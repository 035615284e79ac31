import { addMonths } from 'date-fns/addMonths';
import { getDayKey } from '../../src/utils/date';
import { expect } from '../fixtures';
import { test } from '../harness/paymentSteps';
import { readSharedFile } from '../harness/readSharedFile';

test('acceptance 09: last month’s CSV opens in the share sheet with one row per transaction', async ({
  app,
  control,
  page,
  payment,
  startSignedIn,
}) => {
  const { pin } = await startSignedIn({ balance: 5_000 });
  await payment.submitAirtimePayment(1_000, pin);
  await payment.expectSuccess('airtime');
  await payment.closeAndExpectWallet(4_000, 2);
  const month = getDayKey((await control.getClock()).now).slice(0, 7);
  await page.clock.setSystemTime(addMonths(`${month}-15`, 1));

  await page.getByRole('tab', { name: 'History' }).click();
  await app.pressButton('Statement');
  await app.pressButton('Last month');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const file = await readSharedFile(page, 'Get statement');

  expect(file.name).toMatch(`agaseke-statement-${month}-01_`);
  expect(file.content.toString().trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffDate,Reference,Type,Status,/),
    expect.stringMatching(/,Deposit,Successful,.*,5000,0,5000,0,5000$/),
    expect.stringMatching(/,Airtime,Successful,.*,1000,0,0,1000,4000$/),
  ]);
});
