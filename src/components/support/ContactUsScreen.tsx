import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTicketPages } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme';
import { SupportContacts } from '../auth';
import {
  Button,
  Card,
  EmptyState,
  PagedListScreen,
  SectionHeader,
  Touchable,
} from '../common';
import { TicketSummary } from './components/TicketSummary';

export function ContactUsScreen({ navigation }: RootScreenProps<'ContactUs'>) {
  const { t } = useTranslation();
  const query = useTicketPages();

  return (
    <PagedListScreen
      title={t('support.title')}
      onBack={navigation.goBack}
      query={query}
      listHeader={
        <View style={styles.header}>
          <Card>
            <SupportContacts />
          </Card>
          <SectionHeader title={t('support.listTitle')} />
        </View>
      }
      emptyState={
        <EmptyState icon={MessageCircle} message={t('support.empty')} />
      }
      renderItem={(ticket) => (
        <Touchable
          onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
          testID="ticket"
        >
          <Card>
            <TicketSummary ticket={ticket} />
          </Card>
        </Touchable>
      )}
      footer={
        <Button
          label={t('support.write')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // SectionHeader already has the space that the list adds under its header.
  header: { gap: spacing.lg, marginBottom: -spacing.md },
});
