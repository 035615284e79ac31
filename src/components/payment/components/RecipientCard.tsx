import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import {
  Card,
  CounterpartyBadge,
  LinkButton,
  ListRow,
  useHasVeryLargeText,
  useIsCompactWindow,
} from '../../common';
import { useRecipientLabels } from '../hooks/useRecipientLabels';
import type { PaymentDraft } from '../types';

interface RecipientCardProps {
  draft: PaymentDraft;
  onChange: () => void;
}

function RecipientCardView({ draft, onChange }: RecipientCardProps) {
  const { t } = useTranslation();
  const labels = useRecipientLabels(draft);
  // Without the icon, the account stays on one line.
  const isCompact = useIsCompactWindow();
  const hasVeryLargeText = useHasVeryLargeText();
  const hasBadge = !isCompact && !hasVeryLargeText;

  return (
    <Card style={[styles.card, !hasBadge && styles.withoutBadge]}>
      <ListRow
        {...labels}
        leading={
          hasBadge && (
            <CounterpartyBadge
              type={draft.details.target.type}
              name={draft.recipientName}
            />
          )
        }
        trailing={<LinkButton label={t('common.change')} onPress={onChange} />}
      />
    </Card>
  );
}

export const RecipientCard = memo(RecipientCardView);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 0 },
  withoutBadge: { paddingLeft: spacing.lg },
});
