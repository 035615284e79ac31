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
  StatusBadge,
  statusColors,
  transactionIcons,
  useLanguage,
} from '../../common';
import { useStoredPurchases } from '../hooks/useStoredPurchases';

export function RecentPurchases() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const purchases = useStoredPurchases();

  if (purchases.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('guest.recent')} />
      {purchases.map(({ key, type, account, amount, createdAt, hasFailed }) => (
        <ListRow
          key={key}
          title={formatAccount(type, account)}
          subtitle={formatDateTime(createdAt, language)}
          leading={<IconBadge {...transactionIcons[type]} />}
          trailing={
            <>
              <AmountText amount={amount} isVoid={hasFailed} />
              {hasFailed && (
                <StatusBadge
                  label={t('common.status.failed')}
                  color={statusColors.failed}
                />
              )}
            </>
          }
          onPress={() =>
            navigation.navigate('GuestResult', { purchaseKey: key })
          }
          testID="guest-purchase-row"
        />
      ))}
    </View>
  );
}
