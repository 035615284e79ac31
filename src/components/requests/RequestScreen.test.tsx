import { NavigationContainer } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createFakeServices,
  pressButton,
  renderWithProviders,
  testUser,
  type FakeServices,
} from '../../../dev/testing';
import type { PaymentRequest } from '../../api';
import { Stack } from '../../navigation/stack';
import { RequestScreen } from './RequestScreen';

const REQUEST = 'GET /v1/requests/request-1';

const request: PaymentRequest = {
  id: 'request-1',
  role: 'payer',
  status: 'pending',
  counterparty: '+250730000456',
  counterpartyName: 'Eric Mugisha',
  isFromMerchant: false,
  amount: 2_500,
  reason: 'Lunch',
  expiresInSeconds: 3_600,
  expiresAt: '2027-01-13T10:00:00Z',
  createdAt: '2027-01-10T10:00:00Z',
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function renderRequest() {
  return renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen
          name="Request"
          component={RequestScreen}
          initialParams={{ requestId: request.id }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    { services, user: testUser }
  );
}

test('offers Approve for a pending request', async () => {
  services.fakeApi.setResponse(REQUEST, request);

  await renderRequest();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeEnabled();
  expect(screen.getByText('Eric Mugisha')).toBeVisible();
});

test('disables Approve for an expired request', async () => {
  services.fakeApi.setResponse(REQUEST, { ...request, status: 'expired' });

  await renderRequest();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('recovers from a load error with Try again', async () => {
  services.fakeApi.setError(REQUEST, 'internal_error', {}, 500);
  await renderRequest();
  await screen.findByText(/Something went wrong on our side/);
  services.fakeApi.setResponse(REQUEST, request);

  await pressButton('Try again');

  expect(await screen.findByText('Lunch')).toBeVisible();
});

describe('after a decline, until the request is refetched', () => {
  beforeEach(async () => {
    services.fakeApi.setResponse(REQUEST, request);
    services.fakeApi.setResponse('POST /v1/requests/request-1/decline');
    await renderRequest();
    await pressButton('Decline');
    await pressButton('The amount is wrong');
    await waitFor(() =>
      expect(services.fakeApi.getRequests(REQUEST)).toHaveLength(2)
    );
  });

  test('Approve stays disabled', () => {
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('the result is announced', () =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Declined'
      )
    ));
});
