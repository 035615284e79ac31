import { useMemo } from 'react';
import { useServices } from '../../../services';
import { createTrustedDevice } from '../utils/trustedDevice';

export function useTrustedDevice() {
  const { secureStorage } = useServices();
  return useMemo(() => createTrustedDevice(secureStorage), [secureStorage]);
}
