import { useMemo } from 'react';
import { useServices } from '../../../services';
import {
  createPurchaseStore,
  type PurchaseStore,
} from '../utils/purchaseStore';

export function usePurchaseStore(): PurchaseStore {
  const { storage } = useServices();
  return useMemo(() => createPurchaseStore(storage), [storage]);
}
