import { useEffect } from 'react';
import { useRootNavigation } from '../../navigation/stack';
import { usePurchaseStore } from './hooks/usePurchaseStore';

/** Reopens the newest guest purchase whose final result the guest has not closed. */
export function GuestRecovery() {
  const navigation = useRootNavigation();
  const store = usePurchaseStore();

  useEffect(() => {
    let isActive = true;
    store.listPurchases().then(
      (purchases) => {
        const newest = purchases.find(({ isDismissed }) => !isDismissed);
        if (isActive && newest) {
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
