import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ticket, TicketStatus } from '../../../api';
import { type ColorName, spacing } from '../../../theme';
import { formatRecentTime } from '../../../utils';
import { AppText, StatusBadge, useLanguage } from '../../common';

const statusColors: Record<TicketStatus, ColorName> = {
  open: 'warning',
  answered: 'success',
  closed: 'textSecondary',
};

interface TicketSummaryProps {
  ticket: Ticket;
}

export function TicketSummary({
  ticket: { number, subject, status, createdAt },
}: TicketSummaryProps) {
  const { t } = useTranslation();
  const time = formatRecentTime(createdAt, useLanguage());

  return (
    <View style={styles.summary}>
      <AppText weight="semibold">{subject}</AppText>
      <View style={styles.details}>
        <AppText variant="secondary" color="textSecondary">
          {`${t('support.number', { number })} · ${time}`}
        </AppText>
        <StatusBadge
          label={t(`support.statuses.${status}`)}
          color={statusColors[status]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
