import { useEffect, useState } from 'react';
import { useServices } from '../../../services';
import { selectUser, useAppSelector } from '../../../store';
import { createPaymentKeyStore } from '../utils/paymentKeyStore';

/** Whether a payment was unresolved at mount, for a screen outside the navigator. */
export function useHasStoredPaymentKey(): boolean {
  const { storage } = useServices();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const [hasKey, setHasKey] = useState(false);

  useEffect(() => {
    if (userId) {
      createPaymentKeyStore(storage, userId)
        .readKey()
        .then(
          (key) => setHasKey(key !== null),
          () => undefined
        );
    }
  }, [storage, userId]);

  return hasKey;
}
