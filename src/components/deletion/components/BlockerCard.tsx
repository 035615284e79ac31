import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { DeletionBlocker, DeletionStatus } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { selectUser, useAppSelector } from '../../../store';
import { formatAmount } from '../../../utils';
import { SupportContacts } from '../../auth';
import { Card, Divider, IconBadge, ListRow, useLanguage } from '../../common';

interface BlockerCardProps {
  blocker: DeletionBlocker;
  status: DeletionStatus;
}

/** Names one blocker, says what to do, and opens the screen that does it. */
export function BlockerCard({ blocker, status }: BlockerCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const account = useAppSelector((state) => selectUser(state)?.phone) ?? '';
  const createTabOpener = (screen: 'History' | 'Loans') => () =>
    navigation.popTo('Tabs', { screen });

  const remedies = {
    wallet_frozen: { icon: Snowflake, onPress: undefined },
    transaction_pending: { icon: Clock, onPress: createTabOpener('History') },
    application_open: { icon: FileText, onPress: createTabOpener('Loans') },
    loan_active: { icon: HandCoins, onPress: createTabOpener('Loans') },
    sponsored_loan_active: {
      icon: Handshake,
      onPress: createTabOpener('Loans'),
    },
    partner_fees_unpaid: { icon: Handshake, onPress: createTabOpener('Loans') },
    balance_remaining: {
      icon: Wallet,
      onPress: () => navigation.navigate('Send'),
    },
    small_balance: {
      icon: Wallet,
      onPress: () =>
        navigation.navigate('Confirm', {
          details: {
            target: { type: 'closing_transfer', account },
            amount: status.balance,
          },
        }),
    },
  };
  const name =
    blocker === 'balance_remaining' && status.isClosingTransferAllowed
      ? 'small_balance'
      : blocker;
  const { icon, onPress } = remedies[name];

  return (
    <Card>
      <ListRow
        title={t(`deletion.blockers.${name}.title`, {
          balance: formatAmount(status.balance, language),
        })}
        subtitle={t(`deletion.blockers.${name}.remedy`)}
        leading={<IconBadge icon={icon} color="warning" />}
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      />
      {blocker === 'wallet_frozen' && (
        <>
          <Divider />
          <SupportContacts />
        </>
      )}
    </Card>
  );
}
