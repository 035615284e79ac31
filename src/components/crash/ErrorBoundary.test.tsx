import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  createFakeServices,
  renderWithProviders,
  testUser,
} from '../../../dev/testing';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new TypeError('balance is undefined');

async function renderFailingScreen(services = createFakeServices()) {
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) {
      throw renderError;
    }
    return <Text>Home</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary onError={services.crashReporter.reportError}>
      <FailingScreen />
    </ErrorBoundary>,
    { services, user: testUser }
  );
  await screen.findByText('Something went wrong');
  return { fault, services };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a render error is reported once', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.errors).toEqual([renderError]);
});

test('Reopen mounts the app again', async () => {
  const { fault } = await renderFailingScreen();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Agaseke' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('an unresolved payment is named', async () => {
  const services = createFakeServices();
  services.storage.items.set(`unresolvedPaymentKey:${testUser.id}`, 'key');

  await renderFailingScreen(services);

  expect(await screen.findByText(/Don’t pay again/)).toBeOnTheScreen();
});
