import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StoredPurchase } from '../utils/purchaseStore';
import { usePurchaseStore } from './usePurchaseStore';

/** Returns this phone's guest purchases, as of the screen's last focus. */
export function useStoredPurchases(): StoredPurchase[] {
  const store = usePurchaseStore();
  const [purchases, setPurchases] = useState<StoredPurchase[]>([]);

  useFocusEffect(
    useCallback(() => {
      store.listPurchases().then(setPurchases, () => setPurchases([]));
    }, [store])
  );

  return purchases;
}
