import { useMemo } from 'react';
import { useServices } from '../../../services';
import { createBiometricKeyStore } from '../utils/biometricKey';

export function useBiometricKeyStore() {
  const services = useServices();
  return useMemo(() => createBiometricKeyStore(services), [services]);
}
