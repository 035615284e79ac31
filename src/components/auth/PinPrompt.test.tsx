import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import {
  createFakeServices,
  pressButton,
  renderWithProviders,
  testUser,
} from '../../../dev/testing';
import { TEST_PIN, typePin } from '../../../dev/testing/auth';
import { Button } from '../common';
import { PinPrompt } from './components/PinPrompt';
import { createBiometricKeyStore } from './utils/biometricKey';

const KEY = 'biometric-key';

async function createEnrolledServices(phone = testUser.phone) {
  const services = createFakeServices();
  await createBiometricKeyStore(services).saveKey(phone, KEY, {
    title: '',
    cancel: '',
  });
  return services;
}

async function renderPrompt(
  services: ReturnType<typeof createFakeServices>,
  onSubmit = jest.fn().mockResolvedValue(undefined)
) {
  await renderWithProviders(
    <PinPrompt biometricTitle="Pay" onSubmit={onSubmit} />,
    { services, user: testUser }
  );
  return onSubmit;
}

test('biometrics are offered at once', async () => {
  const onSubmit = await renderPrompt(await createEnrolledServices());

  await waitFor(() =>
    expect(onSubmit.mock.calls).toEqual([[{ biometricKey: KEY }]])
  );
});

test('the keypad reopens a cancelled prompt', async () => {
  const services = await createEnrolledServices();
  await services.biometrics.setPromptRefused(true);
  const onSubmit = await renderPrompt(services);
  await screen.findByRole('button', {
    name: 'Use fingerprint',
    disabled: false,
  });
  expect(onSubmit).not.toHaveBeenCalled();
  await services.biometrics.setPromptRefused(false);

  await pressButton('Use fingerprint');

  expect(onSubmit.mock.calls).toEqual([[{ biometricKey: KEY }]]);
});

test('a new fingerprint requires the PIN and submits nothing else', async () => {
  const services = await createEnrolledServices();
  await services.biometrics.enrollFingerprint();
  const onSubmit = await renderPrompt(services);
  await screen.findByText(/Biometrics are now off/);

  await typePin();

  expect(onSubmit.mock.calls).toEqual([[{ pin: TEST_PIN }]]);
});

test.each([
  ['biometric_key_rejected', false],
  ['pin_required', true],
])(
  'after %s, the PIN is required and keeping the key is %s',
  async (code, expected) => {
    const services = await createEnrolledServices();
    await renderPrompt(
      services,
      jest.fn().mockRejectedValue({ code, params: {} })
    );

    await screen.findByRole('alert');

    expect(screen.queryByLabelText('Use fingerprint')).toBeNull();
    expect(await createBiometricKeyStore(services).hasKey(testUser.phone)).toBe(
      expected
    );
  }
);

test('the key of another account is not offered', async () => {
  const onSubmit = await renderPrompt(
    await createEnrolledServices('+250790000999')
  );

  await typePin();

  expect(onSubmit.mock.calls).toEqual([[{ pin: TEST_PIN }]]);
});

function ReopenedPrompt() {
  const [openCount, setOpenCount] = useState(0);
  const refusal = {
    code: 'account_locked',
    params: { retryAfterSeconds: 1_800 },
  };
  return (
    <>
      <Button label="Reopen" onPress={() => setOpenCount(openCount + 1)} />
      <PinPrompt key={openCount} onSubmit={() => Promise.reject(refusal)} />
    </>
  );
}

test('the lock countdown survives reopening the prompt', async () => {
  await renderWithProviders(<ReopenedPrompt />, { user: testUser });
  await typePin();

  await pressButton('Reopen');

  expect(screen.getByText(/locked for 30 minutes/)).toBeOnTheScreen();
});
