import { useEffect } from 'react';
import { useRootNavigation } from '../../navigation/stack';
import { usePurchaseStore } from './hooks/usePurchaseStore';

/** Reopens the newest guest purchase, unless the guest has closed its final result. */
export function GuestRecovery() {
  const navigation = useRootNavigation();
  const store = usePurchaseStore();

  useEffect(() => {
    let isActive = true;
    store.listPurchases().then(
      ([newest]) => {
        if (isActive && newest && !newest.isDismissed) {
          navigation.navigate('GuestResult', { purchaseKey: newest.key });
        }
      },
      // The result still reaches the guest by SMS.
      () => undefined
    );
    return () => {
      isActive = false;
    };
  }, [navigation, store]);

  return null;
}
