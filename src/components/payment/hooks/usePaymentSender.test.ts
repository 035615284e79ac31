import { act } from '@testing-library/react-native';
import { renderHookWithProviders, testUser } from '../../../../dev/testing';
import {
  createPaymentServices,
  PAYMENTS,
} from '../../../../dev/testing/payment';
import type { PaymentSubmission } from '../../../api';
import { usePaymentSender } from './usePaymentSender';

const submission: PaymentSubmission = {
  details: {
    target: { type: 'airtime', account: testUser.phone },
    amount: 1_000,
  },
  expectedTotal: 1_000,
  credential: { pin: '78901' },
};

function renderSender(services = createPaymentServices()) {
  return renderHookWithProviders(
    () => usePaymentSender(testUser.id, jest.fn()),
    {
      services,
      user: testUser,
    }
  );
}

test('sends one request for two calls in the same frame', async () => {
  const { result, services } = await renderSender();
  const { submitPayment } = result.current;

  await act(() =>
    Promise.all([
      submitPayment('key', submission),
      submitPayment('key', submission),
    ])
  );

  expect(services.fakeApi.getRequests(PAYMENTS)).toHaveLength(1);
});

test('sends nothing while the stored key cannot be read', async () => {
  const services = createPaymentServices();
  const { getItem } = services.storage;
  services.storage.getItem = (name) =>
    name.includes(testUser.id)
      ? Promise.reject(new Error('I/O error'))
      : getItem(name);
  const { result } = await renderSender(services);

  await act(() => result.current.submitPayment('key', submission));

  expect(services.fakeApi.getRequests(PAYMENTS)).toEqual([]);
});

test('sends the next payment when a resolved key cannot be removed', async () => {
  const { result, services } = await renderSender();
  services.storage.removeItem = () => Promise.reject(new Error('I/O error'));

  await act(() => result.current.submitPayment('first-key', submission));
  await act(() => result.current.submitPayment('second-key', submission));

  expect(services.fakeApi.getRequests(PAYMENTS)).toHaveLength(2);
});
