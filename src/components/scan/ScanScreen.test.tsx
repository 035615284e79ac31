import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing';
import { sampleCodes } from '../../../dev/sampleCodes';
import type { FakeServices } from '../../../dev/testing';
import { createPaymentServices, renderApp } from '../../../dev/testing/payment';
import type { CameraPermission } from '../../services';

const LOOKUPS = 'POST /v1/recipient-lookups';

jest.useFakeTimers();

async function openScanner(permission: CameraPermission = 'granted') {
  const services = createPaymentServices();
  services.camera.setPermission(permission);
  services.fakeApi.setResponse(LOOKUPS, {
    account: '012345',
    name: 'Kimironko Fresh',
  });
  await renderApp(services);
  await pressButton('Scan');
  return services;
}

async function showCode(services: FakeServices, text: string) {
  await screen.findByTestId('camera-view');
  await act(async () => services.camera.showCode(text));
}

test('ten reports give one Confirm, and scanning works again after Back', async () => {
  const services = await openScanner();

  await showCode(services, sampleCodes.fixedAmount);
  await screen.findByRole('button', { name: /^Pay 2,500/ });
  expect(services.fakeApi.getRequests(LOOKUPS)).toHaveLength(1);

  await pressButton('Back');
  await showCode(services, sampleCodes.fixedAmount);
  expect(
    await screen.findByRole('button', { name: /^Pay 2,500/ })
  ).toBeTruthy();
  expect(services.fakeApi.getRequests(LOOKUPS)).toHaveLength(2);
});

test.each([
  [sampleCodes.otherNetwork, /another payment network/],
  [sampleCodes.url, /^Not a payment code/],
])('%s is named and pays nobody', async (text, expectedMessage) => {
  const services = await openScanner();

  await showCode(services, text);

  expect(screen.getByText(expectedMessage)).toBeTruthy();
  expect(services.fakeApi.getRequests(LOOKUPS)).toHaveLength(0);
});

test('a failed lookup is repeated only after Scan again', async () => {
  const services = await openScanner();
  services.fakeApi.setError(LOOKUPS, 'merchant_not_found');
  await showCode(services, sampleCodes.openAmount);
  await screen.findByText(/No merchant has this code/);

  await showCode(services, sampleCodes.openAmount);
  expect(services.fakeApi.getRequests(LOOKUPS)).toHaveLength(1);

  await pressButton('Scan again');
  await showCode(services, sampleCodes.openAmount);
  await screen.findByText(/No merchant has this code/);
  expect(services.fakeApi.getRequests(LOOKUPS)).toHaveLength(2);
});

test.each(['denied', 'blocked', 'unavailable'] as const)(
  'manual entry is offered when the camera is %s',
  async (permission) => {
    await openScanner(permission);
    expect(screen.queryByTestId('camera-view')).toBeNull();

    await pressButton('Enter merchant code');

    expect(screen.getByLabelText('Merchant code')).toBeTruthy();
  }
);

test('the camera starts on return from Settings', async () => {
  const { appLifecycle } = await openScanner('blocked');

  await pressButton('Open Settings');
  await act(async () => appLifecycle.setValue(false));
  await act(async () => appLifecycle.setValue(true));

  expect(await screen.findByTestId('camera-view')).toBeTruthy();
});

test('the camera stops in the background', async () => {
  const { appLifecycle } = await openScanner();
  await screen.findByTestId('camera-view');

  await act(async () => appLifecycle.setValue(false));

  expect(screen.queryByTestId('camera-view')).toBeNull();
});

test('the torch stays off after a return from the background', async () => {
  const { appLifecycle } = await openScanner();
  await pressButton('Turn on the torch');

  await act(async () => appLifecycle.setValue(false));
  await act(async () => appLifecycle.setValue(true));

  expect(
    screen.getByRole('button', { name: 'Turn on the torch' })
  ).toBeEnabled();
});
