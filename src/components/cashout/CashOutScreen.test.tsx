import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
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

describe('a pending cash-out', () => {
  const transaction = createTransaction({
    type: 'cashout',
    status: 'pending',
    counterparty: '100200',
    counterpartyName: 'Remera Kiosk',
  });
  const transactionRoute = `GET /v1/transactions/${transaction.id}` as const;

  async function openCode() {
    const services = createPaymentServices();
    services.fakeApi.setResponse(transactionRoute, transaction);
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
    await screen.findByText('048 190');
    return services.fakeApi;
  }

  test('hides its code once it expires', async () => {
    await openCode();

    await act(() => jest.advanceTimersByTimeAsync(21_000));

    expect(screen.queryByText('048 190')).toBeNull();
    expect(screen.getByText('The code has expired')).toBeTruthy();
  });

  test('announces its expiry', async () => {
    await openCode();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await act(() => jest.advanceTimersByTimeAsync(21_000));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The code has expired'
    );
  });

  test('requests its code again on pull to refresh', async () => {
    const fakeApi = await openCode();
    const requestCount = fakeApi.getRequests('GET /v1/home').length;

    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
    await act(async () => fireEvent(refreshControl, 'refresh'));

    expect(fakeApi.getRequests('GET /v1/home')).toHaveLength(requestCount + 1);
  });
});
