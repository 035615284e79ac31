import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing';
import type { FakeServices } from '../../../../dev/testing';
import {
  createPaymentServices,
  QUOTES,
  renderApp,
  typeOnKeypad,
} from '../../../../dev/testing/payment';

jest.useFakeTimers();

let services: FakeServices;

beforeEach(async () => {
  services = createPaymentServices();
  await renderApp(services);
  await pressButton('Airtime');
  await screen.findByText(/Network A/);
});

async function pasteAmount(text: string) {
  services.clipboard.copyText(text);
  fireEvent(screen.getByTestId('entered-amount'), 'longPress');
  await pressButton('Paste');
}

async function enterOtherNumber(phone: string) {
  await pressButton('Change');
  fireEvent.press(screen.getByRole('radio', { name: 'Another number' }));
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
}

test('appends three zeros with the 000 key', async () => {
  await typeOnKeypad('12');
  await pressButton('000');

  expect(screen.getByTestId('entered-amount')).toHaveTextContent('12,000 RWF');
});

test.each(['99', '100001'])(
  'gives the range for the amount %s',
  async (digits) => {
    await typeOnKeypad(digits);
    await pressButton('Continue');

    expect(screen.getByText('Enter 100 to 100,000 RWF.')).toBeVisible();
    expect(services.fakeApi.getRequests(QUOTES)).toEqual([]);
  }
);

test('pastes an amount with a thousands separator', async () => {
  await pasteAmount('7.500');

  expect(await screen.findByLabelText('7,500 RWF')).toBeVisible();
});

test('rejects a pasted fraction and keeps the amount', async () => {
  await typeOnKeypad('200');

  await pasteAmount('500,50');

  expect(await screen.findByText(/Enter whole francs/)).toBeVisible();
  expect(screen.getByTestId('entered-amount')).toHaveTextContent('200 RWF');
});

test('quotes another number on the chosen network', async () => {
  await enterOtherNumber('+250 730 000 123');
  fireEvent.press(screen.getByRole('radio', { name: /Network A/ }));
  await pressButton('Continue');
  await pressButton('500');
  await pressButton('Continue');
  await screen.findByRole('button', { name: /^Pay/ });

  expect(services.fakeApi.getRequests(QUOTES)[0]?.body).toEqual({
    target: { type: 'airtime', account: '+250730000123', network: 'netA' },
    amount: 500,
  });
});

test('drops the network override when the number changes', async () => {
  await enterOtherNumber('0730000123');
  fireEvent.press(screen.getByRole('radio', { name: /Network A/ }));

  fireEvent.changeText(screen.getByLabelText('Phone number'), '0720000142');

  expect(screen.getByRole('radio', { name: /Network B/ })).toBeChecked();
});
