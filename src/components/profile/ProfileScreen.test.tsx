import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createFakeServices,
  createHome,
  pressButton,
  testUser,
} from '../../../dev/testing';
import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { selectSessionStatus } from '../../store';
import { ProfileScreen } from './ProfileScreen';

function renderProfile() {
  const services = createFakeServices();
  // A sensor that never answers keeps the biometrics row from updating outside act.
  services.biometrics.getSensor = () => new Promise(() => undefined);
  return renderTabScreen(ProfileScreen, services);
}

test('only the last four digits of the national ID are shown', async () => {
  await renderProfile();

  expect(screen.getByText('•••• 0123')).toBeOnTheScreen();
});

test('choosing a language translates the screen', async () => {
  await renderProfile();

  fireEvent.press(screen.getByRole('radio', { name: 'Ikinyarwanda' }));

  expect(await screen.findByText('Umwirondoro')).toBeOnTheScreen();
});

test('confirming the sheet signs out', async () => {
  const { store } = await renderProfile();
  await pressButton('Sign out');
  await screen.findByText('Sign out of Agaseke?');

  await pressButton('Sign out');

  await waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('signedOut')
  );
});

test('cancelling the sheet keeps the session', async () => {
  const { store } = await renderProfile();
  await pressButton('Sign out');

  await pressButton('Cancel');

  await waitFor(() =>
    expect(
      screen.queryByText('Sign out of Agaseke?', { hidden: true })
    ).toBeNull()
  );
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('pull to refresh updates the account', async () => {
  const { services } = await renderProfile();
  services.fakeApi.setResponse('GET /v1/home', {
    ...createHome(0),
    user: { ...testUser, fullName: 'Aline Mutoni' },
  });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Aline Mutoni')).toBeOnTheScreen();
});
