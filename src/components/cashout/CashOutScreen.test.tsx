import { act, screen } from '@testing-library/react-native';
import { createHome, pressButton } from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import { createPaymentServices, renderApp } from '../../../dev/testing/payment';

jest.useFakeTimers();

test('without an active agent, the screen says that cash-out is unavailable', async () => {
  const services = createPaymentServices();
  services.fakeApi.setResponse('GET /v1/cash-out', { isAvailable: false });
  await renderApp(services);

  await pressButton('Cash out');

  expect(await screen.findByText('Cash-out is unavailable')).toBeTruthy();
});

test('a pending cash-out opens its code, which is hidden once it expires', async () => {
  const services = createPaymentServices();
  const transaction = createTransaction({
    type: 'cashout',
    status: 'pending',
    counterparty: '100200',
    counterpartyName: 'Remera Kiosk',
  });
  services.fakeApi.setResponse(
    `GET /v1/transactions/${transaction.id}`,
    transaction
  );
  services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(0),
    recentTransactions: [transaction],
    activeCashOut: {
      transactionId: transaction.id,
      code: '048190',
      agentName: 'Remera Kiosk',
      amount: transaction.amount,
      expiresInSeconds: 20,
    },
  });
  await renderApp(services);
  await pressButton(/Pending/);
  expect(await screen.findByText('048 190')).toBeTruthy();

  await act(() => jest.advanceTimersByTimeAsync(21_000));

  expect(screen.queryByText('048 190')).toBeNull();
  expect(screen.getByText('The code has expired')).toBeTruthy();
});
