import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  pressButton,
  renderWithProviders,
  testUser,
} from '../../../dev/testing';
import {
  createAuthServices,
  typePin,
  waitForStatus,
} from '../../../dev/testing/auth';
import { lockApp, selectSessionStatus } from '../../store';
import { BottomSheet, Button, SheetHost } from '../common';
import { AppLock } from './AppLock';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} onClose={jest.fn()} title="Sheet">
        <Button label="Pay" onPress={jest.fn()} />
      </BottomSheet>
    </>
  );
}

/** Locks the app while a sheet is open. */
async function renderLockedApp() {
  const app = await renderWithProviders(
    <AppLock>
      <SheetHost>
        <ScreenWithSheet />
      </SheetHost>
    </AppLock>,
    { services: createAuthServices(), user: testUser }
  );
  await pressButton('Open sheet');
  await screen.findByText('Pay');
  act(() => {
    app.store.dispatch(lockApp());
  });
  return app;
}

test('the lock hides the screen and its open sheet from screen readers', async () => {
  await renderLockedApp();

  expect(screen.queryByText('Open sheet')).toBeNull();
  expect(screen.queryByText('Pay')).toBeNull();
});

test('the PIN restores the covered screen with its state', async () => {
  await renderLockedApp();

  await typePin();

  expect(await screen.findByText('Pay')).toBeOnTheScreen();
});

test('a wrong PIN leaves the app locked', async () => {
  const { services, store } = await renderLockedApp();
  services.fakeApi.setError('POST /v1/session/unlock', 'pin_incorrect', {
    attemptsLeft: 1,
  });

  await typePin();

  await screen.findByText('Wrong PIN. 1 attempt left.');
  expect(selectSessionStatus(store.getState())).toBe('locked');
});

test('the screen lock is not offered online', async () => {
  await renderLockedApp();

  expect(screen.queryByText('Unlock with screen lock')).toBeNull();
});

test.each([
  ['unlocked', 'signedIn'],
  ['refused', 'locked'],
  ['unavailable', 'locked'],
] as const)(
  'offline, screen lock result %s gives status %s',
  async (result, expected) => {
    const { services, store } = await renderLockedApp();
    services.screenLock.setResult(result);
    act(() => services.network.setValue(false));

    await pressButton('Unlock with screen lock');

    expect(selectSessionStatus(store.getState())).toBe(expected);
  }
);

test('the lock screen signs out after a confirmation', async () => {
  const { store } = await renderLockedApp();

  await pressButton('Sign out');
  await screen.findByText('Sign out of Agaseke?');
  await pressButton('Sign out');

  await waitForStatus(store, 'signedOut');
  expect(screen.queryByTestId('app-lock')).toBeNull();
});
