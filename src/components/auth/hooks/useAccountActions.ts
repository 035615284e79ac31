import {
  api,
  type PinResetRequest,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '../../../api';
import { useServices } from '../../../services';
import { startSession, useAppDispatch } from '../../../store';
import { useBiometricKeyStore } from './useBiometricKeyStore';
import { useTrustedDevice } from './useTrustedDevice';

type WithoutDevice<Request> = Omit<Request, 'device' | 'deviceToken'>;

// An untracked mutation leaves no token in the Redux store.
const UNTRACKED = { track: false };

/** The requests that identify this device. Each rejects with an ApiError. */
export function useAccountActions() {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const trustedDevice = useTrustedDevice();
  const keyStore = useBiometricKeyStore();

  async function describeDevice(phone: string) {
    return {
      device: device.getDescription(),
      deviceToken: await trustedDevice.readToken(phone),
    };
  }

  async function openSession(session: Session) {
    // A biometric key belongs to the device token that it was issued under.
    if (
      session.deviceToken !==
      (await trustedDevice.readToken(session.user.phone))
    ) {
      await keyStore.removeKey(session.user.phone);
    }
    await trustedDevice.saveToken(session.user.phone, session.deviceToken);
    await dispatch(startSession(session));
  }

  async function signUp(request: WithoutDevice<SignUpRequest>) {
    const signUpRequest = { ...request, device: device.getDescription() };
    await openSession(
      await dispatch(
        api.endpoints.createUser.initiate({ signUpRequest }, UNTRACKED)
      ).unwrap()
    );
  }

  async function signIn(request: WithoutDevice<SignInRequest>) {
    const signInRequest = {
      ...request,
      ...(await describeDevice(request.phone)),
    };
    await openSession(
      await dispatch(
        api.endpoints.createSession.initiate({ signInRequest }, UNTRACKED)
      ).unwrap()
    );
  }

  async function resetPin(
    phone: string,
    request: WithoutDevice<PinResetRequest>
  ) {
    const pinResetRequest = { ...request, ...(await describeDevice(phone)) };
    const { deviceToken } = await dispatch(
      api.endpoints.resetPin.initiate({ pinResetRequest }, UNTRACKED)
    ).unwrap();
    await trustedDevice.saveToken(phone, deviceToken);
    await keyStore.removeKey(phone);
  }

  /** Discards the secrets of a device that the server no longer trusts. */
  async function removeDeviceSecrets(phone: string) {
    await trustedDevice.removeToken(phone);
    await keyStore.removeKey(phone);
  }

  return { signUp, signIn, resetPin, removeDeviceSecrets };
}
