import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { selectSessionStatus } from '../../store';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile() {
  const app = await renderTabScreen(ProfileScreen);
  // The biometrics row reads the sensor and the keychain.
  await act(async () => undefined);
  return app;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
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
  pressButton('Sign out');
  await screen.findByText('Sign out of Agaseke?');

  pressButton('Sign out');

  await waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('signedOut')
  );
});

test('cancelling the sheet keeps the session', async () => {
  const { store } = await renderProfile();
  pressButton('Sign out');

  pressButton('Cancel');

  await waitForElementToBeRemoved(() =>
    screen.queryByText('Sign out of Agaseke?', { hidden: true })
  );
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});
