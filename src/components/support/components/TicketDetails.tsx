import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { TicketThread } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useAppDispatch } from '../../../store';
import { colors } from '../../../theme';
import { Card, Divider, IconBadge, ListRow, Notice } from '../../common';
import { useDocumentTask } from '../../documents';
import { shareAttachment } from '../utils/shareAttachment';
import { TicketSummary } from './TicketSummary';

interface TicketDetailsProps {
  thread: TicketThread;
}

/** The subject and status, with links to the transaction and the attachments. */
export function TicketDetails({
  thread: { ticket, transaction, attachments },
}: TicketDetailsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const download = useDocumentTask<string>();

  return (
    <>
      <Card>
        <TicketSummary ticket={ticket} />
        {(transaction || attachments.length > 0) && <Divider />}
        {transaction && (
          <ListRow
            leading={
              <IconBadge icon={ReceiptText} color="brandGold" size={36} />
            }
            title={t('support.openReceipt')}
            hasChevron
            onPress={() =>
              navigation.navigate('Result', { transactionId: transaction.id })
            }
          />
        )}
        {attachments.map((attachment) => (
          <ListRow
            key={attachment.id}
            leading={<IconBadge icon={Paperclip} size={36} />}
            title={attachment.name}
            trailing={
              download.runningName === attachment.id && (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.accent}
                />
              )
            }
            hasChevron
            onPress={() =>
              download.runTask(attachment.id, (signal) =>
                dispatch(shareAttachment(attachment, signal))
              )
            }
          />
        ))}
      </Card>
      {download.errorMessage && (
        <Notice tone="error" message={download.errorMessage} />
      )}
    </>
  );
}
