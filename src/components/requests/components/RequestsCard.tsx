import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import { Card, IconBadge, ListRow, transactionIcons } from '../../common';

interface RequestsCardProps {
  pendingCount: number | undefined;
}

function RequestsCardView({ pendingCount }: RequestsCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { icon, color } = transactionIcons.request_pay;

  return (
    <Card style={styles.card}>
      <ListRow
        title={
          pendingCount
            ? t('requests.pendingCount', { count: pendingCount })
            : t('requests.title')
        }
        leading={
          <IconBadge
            icon={icon}
            color={pendingCount ? color : 'textSecondary'}
            size={36}
          />
        }
        hasChevron
        onPress={() => navigation.navigate('Requests')}
      />
    </Card>
  );
}

/** Home's entry to the requests, with the count that awaits an answer. */
export const RequestsCard = memo(RequestsCardView);

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
