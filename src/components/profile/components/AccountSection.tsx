import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { User } from '../../../api';
import { spacing } from '../../../theme';
import { formatPhoneNumber } from '../../../utils';
import { Avatar, Card, DetailRow, Divider, ListRow } from '../../common';

interface AccountSectionProps {
  user: User;
}

export function AccountSection({ user }: AccountSectionProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={user.fullName}
        subtitle={formatPhoneNumber(user.phone)}
        leading={<Avatar name={user.fullName} color="brandGold" size={56} />}
      />
      <Divider />
      <DetailRow
        label={t('profile.nationalId')}
        value={`•••• ${user.nationalIdLastDigits}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
});
