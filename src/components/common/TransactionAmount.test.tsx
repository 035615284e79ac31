import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import { TransactionAmount } from './TransactionAmount';

test.each([
  ['cashout', 'cashout_cancelled', 'Cancelled'],
  ['cashout', 'cashout_blocked', 'Cancelled'],
  ['cashout', 'cashout_expired', 'Expired'],
  ['airtime', 'provider_refused', 'Failed'],
] as const)(
  'a failed %s with reason %s is labelled %s',
  async (type, failureReason, expectedLabel) => {
    const transaction = createTransaction({
      type,
      status: 'failed',
      failureReason,
    });

    await renderWithProviders(<TransactionAmount transaction={transaction} />);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  }
);
