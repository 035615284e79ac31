import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import { formatDateTime } from '../../../utils';
import {
  AmountText,
  formatAccount,
  IconBadge,
  ListRow,
  SectionHeader,
  transactionIcons,
  useLanguage,
} from '../../common';
import { usePurchaseStore } from '../hooks/usePurchaseStore';
import type { StoredPurchase } from '../utils/purchaseStore';

export function RecentPurchases() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const store = usePurchaseStore();
  const [purchases, setPurchases] = useState<StoredPurchase[]>([]);

  useFocusEffect(
    useCallback(() => {
      store.listPurchases().then(setPurchases, () => setPurchases([]));
    }, [store])
  );

  if (purchases.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('guest.recent')} />
      {purchases.map(({ key, type, account, amount, createdAt }) => (
        <ListRow
          key={key}
          title={formatAccount(type, account)}
          subtitle={formatDateTime(createdAt, language)}
          leading={<IconBadge {...transactionIcons[type]} />}
          trailing={<AmountText amount={amount} />}
          onPress={() =>
            navigation.navigate('GuestResult', { purchaseKey: key })
          }
          testID="guest-purchase-row"
        />
      ))}
    </View>
  );
}
