import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../../utils';
import { Card, IconBadge, ListRow, Notice } from '../../common';

/** What a PIN reset requires, and the payment cap that follows it. */
export function PinResetOverview({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          leading={<IconBadge icon={MessageSquareText} />}
          title={t('auth.pinReset.smsCode')}
          subtitle={formatPhoneNumber(phone)}
        />
        <ListRow
          leading={<IconBadge icon={IdCard} color="brandGold" />}
          title={t('auth.identity.nationalId')}
        />
      </Card>
      <Notice tone="warning" message={t('auth.pinReset.capRule')} />
    </>
  );
}
