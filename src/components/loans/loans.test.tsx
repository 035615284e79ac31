import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButton } from '../../../dev/testing';
import {
  keyFacts,
  lateLoan,
  loanOverview,
  personalProduct,
} from '../../../dev/testing/loanFixtures';
import {
  createPaymentServices,
  renderApp,
  typeOnKeypad,
} from '../../../dev/testing/payment';

const KEY_FACTS = 'GET /v1/loan-products/personal/key-facts';
const APPLICATIONS = 'POST /v1/loans';
const AMOUNT_LABEL = 'How much do you need?';

jest.useFakeTimers();

async function openLoansTab(product = personalProduct) {
  const services = createPaymentServices();
  const { fakeApi } = services;
  fakeApi.setResponse('GET /v1/loan-overview', {
    ...loanOverview,
    products: [product],
  });
  fakeApi.setResponse('GET /v1/loans/loan', lateLoan);
  fakeApi.setResponse(KEY_FACTS, keyFacts);
  await renderApp(services);
  await pressButton('Loans');
  return fakeApi;
}

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

describe('an application', () => {
  async function enterAmount(text: string) {
    const fakeApi = await openLoansTab();
    await pressButton(/a month/);
    await typeText(AMOUNT_LABEL, text);
    return fakeApi;
  }

  async function completeForm() {
    const fakeApi = await enterAmount('120000');
    await pressButton('Continue');
    await typeText('What is the loan for?', 'School fees');
    return fakeApi;
  }

  test.each(['9999', '500001'])(
    'names the valid range for %s',
    async (text) => {
      const fakeApi = await enterAmount(text);

      await pressButton('Continue');

      expect(screen.getByText(/^Enter 10,000 to 500,000/)).toBeOnTheScreen();
      expect(fakeApi.getRequests(KEY_FACTS)).toEqual([]);
    }
  );

  test('hides the key facts of the previous amount', async () => {
    await enterAmount('120000');
    await screen.findByText('47.45%');

    await typeText(AMOUNT_LABEL, '130000');

    expect(screen.queryByText('47.45%')).toBeNull();
  });

  test('shows a changed cost instead of asking for the PIN', async () => {
    const fakeApi = await completeForm();
    fakeApi.setResponse(KEY_FACTS, { ...keyFacts, totalAmount: 138_000 });

    await pressButton('Send application');

    expect(await screen.findByText(/cost .* has changed/)).toBeOnTheScreen();
    expect(await screen.findByText(/^138,000/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter your PIN/)).toBeNull();
  });

  test('says that sending again is safe after an unknown outcome', async () => {
    const fakeApi = await completeForm();
    fakeApi.setError(APPLICATIONS, 'internal_error', {}, 500);

    await pressButton('Send application');
    await typeOnKeypad('78901');

    expect(await screen.findByText(/won’t create a second/)).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await completeForm();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText(/^It hasn’t been sent/)).toBeOnTheScreen();
  });
});

describe('a business application', () => {
  async function openDetails() {
    await openLoansTab({ ...personalProduct, isBusiness: true });
    await pressButton(/a month/);
    await typeText(AMOUNT_LABEL, '120000');
    await pressButton('Continue');
  }

  test('says beside its button that a field is invalid', async () => {
    await openDetails();

    await pressButton('Send application');

    expect(screen.getByText(/^Check the fields/)).toBeOnTheScreen();
  });

  test('asks before it discards a typed number', async () => {
    await openDetails();
    await typeText('Monthly sales', '800000');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText(/^It hasn’t been sent/)).toBeOnTheScreen();
  });
});

describe('a loan', () => {
  async function chooseAnotherAmount() {
    await openLoansTab();
    await pressButton(/left to pay/);
    await pressButton('Repay now');
    await act(async () => fireEvent.press(screen.getByText('Another amount')));
  }

  afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

  test('has no total to repay once it is rejected', async () => {
    const fakeApi = await openLoansTab();
    fakeApi.setResponse('GET /v1/loans/loan', {
      ...lateLoan,
      summary: { ...lateLoan.summary, status: 'rejected', nextDue: undefined },
      rejectionReason: 'No records',
      installments: [],
    });

    await pressButton(/left to pay/);

    await screen.findByText(/you owe nothing/);
    expect(screen.queryByText('Total to repay')).toBeNull();
  });

  test('hides the repayment options while the keyboard is open', async () => {
    await chooseAnotherAmount();

    act(() =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 300 },
      })
    );

    expect(screen.queryByText('Everything left')).toBeNull();
    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });

  test('opens Confirm from the repayment field’s return key', async () => {
    await chooseAnotherAmount();
    await typeText('Amount', '5000');

    await act(async () =>
      fireEvent(screen.getByLabelText('Amount'), 'submitEditing')
    );

    expect(await screen.findByText('Confirm')).toBeOnTheScreen();
  });

  test('asks before it discards a changed standing order', async () => {
    await openLoansTab();
    await pressButton(/left to pay/);
    await pressButton(/on day 5/);
    await typeText('Amount each month', '30000');

    await pressButton('Back');

    expect(screen.getByText('Keep editing')).toBeOnTheScreen();
  });

  test('names the valid range for more than the outstanding amount', async () => {
    await chooseAnotherAmount();

    await typeText('Amount', '102001');

    expect(screen.getByText(/^Enter 1 to 102,000/)).toBeOnTheScreen();
  });

  test('warns about a standing order after the due day', async () => {
    await openLoansTab();
    await pressButton(/left to pay/);
    await pressButton(/on day 5/);

    await pressButton(/^Day of the month/);
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: '6' }))
    );

    expect(screen.getByText(/^Day 6 is after your due/)).toBeOnTheScreen();
  });

  test('keeps a standing order on when turning it off fails', async () => {
    const fakeApi = await openLoansTab();
    const route = 'DELETE /v1/loans/loan/standing-order';
    fakeApi.setError(route, 'internal_error', {}, 500);
    await pressButton(/left to pay/);

    const toggle = await screen.findByRole('switch');
    await act(async () => fireEvent.press(toggle));

    expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });
});
