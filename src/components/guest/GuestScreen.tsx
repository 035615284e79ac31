import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import {
  AppText,
  Card,
  IconBadge,
  ListRow,
  Screen,
  transactionIcons,
} from '../common';
import { SavedReceiptsLink } from '../documents';
import { RecentPurchases } from './components/RecentPurchases';

const TYPES = ['airtime', 'electricity'] as const;

export function GuestScreen({ navigation }: RootScreenProps<'Guest'>) {
  const { t } = useTranslation();

  return (
    <Screen title={t('guest.title')} onBack={navigation.goBack}>
      <AppText color="textSecondary">{t('guest.introduction')}</AppText>
      {TYPES.map((type) => (
        <Card key={type}>
          <ListRow
            title={t(`payment.types.${type}.title`)}
            subtitle={t(`guest.products.${type}`)}
            leading={<IconBadge {...transactionIcons[type]} size={48} />}
            hasChevron
            onPress={() => navigation.navigate('GuestEntry', { type })}
          />
        </Card>
      ))}
      <RecentPurchases />
      <SavedReceiptsLink />
    </Screen>
  );
}
