import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SavedRecipient, Transaction } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { colors, radii, spacing } from '../../../theme';
import {
  formatRecentTime,
  groupDigits,
  preventLineBreaks,
} from '../../../utils';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  formatAccount,
  IconBadge,
  ListRow,
  Touchable,
  transactionIcons,
  useLanguage,
} from '../../common';

function LastToken({ purchase }: { purchase: Transaction }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const time = formatRecentTime(purchase.createdAt, language);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Result', { transactionId: purchase.id })
      }
      style={styles.token}
      testID="saved-meter-token"
    >
      <AppText variant="secondary" color="textSecondary">
        {`${t('home.lastToken')} · ${time}`}
      </AppText>
      {purchase.electricity?.tokens.map((token, index, tokens) => (
        <AppText
          key={index}
          variant={tokens.length > 1 ? 'secondary' : 'body'}
          weight="semibold"
          color="brandGold"
          style={styles.digits}
        >
          {tokens.length > 1 ? `${index + 1}. ` : ''}
          {groupDigits(token)}
        </AppText>
      ))}
    </Touchable>
  );
}

function describeAccount({ account, institutionName, name }: SavedRecipient) {
  const number = preventLineBreaks(formatAccount('transfer', account));
  return [institutionName ?? name, number].filter(Boolean).join(' · ');
}

interface SavedRecipientListProps {
  recipients: SavedRecipient[];
  onPress: (recipient: SavedRecipient) => void;
}

export function SavedRecipientList({
  recipients,
  onPress,
}: SavedRecipientListProps) {
  return (
    <Card>
      {recipients.map((recipient, index) => (
        <Fragment key={recipient.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={recipient.nickname}
            subtitle={describeAccount(recipient)}
            leading={
              recipient.kind === 'meter' ? (
                <IconBadge {...transactionIcons.electricity} size={36} />
              ) : (
                <Avatar name={recipient.nickname} size={36} />
              )
            }
            hasChevron
            onPress={() => onPress(recipient)}
            testID="saved-recipient"
          />
          {recipient.lastPurchase && (
            <LastToken purchase={recipient.lastPurchase} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  token: {
    gap: 2,
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brandSurfaceEnd,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
