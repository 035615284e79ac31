import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useGetTicketQuery } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme';
import {
  AppText,
  QueryScreen,
  RefreshError,
  Screen,
  usePullToRefresh,
} from '../common';
import { MessageBubble } from './components/MessageBubble';
import { ReplyForm } from './components/ReplyForm';
import { TicketDetails } from './components/TicketDetails';

export function TicketScreen({ navigation, route }: RootScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useGetTicketQuery({ id: route.params.ticketId });
  const refreshControl = usePullToRefresh(query.refetch);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const thread = query.currentData;
  const header = { title: t('support.thread'), onBack: navigation.goBack };

  function showNewestMessage() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  if (!thread) {
    return <QueryScreen {...header} query={query} cardHeights={[96, 120]} />;
  }
  const { id, status } = thread.ticket;
  return (
    <Screen
      {...header}
      isScrollable={false}
      cachedAtMs={query.fulfilledTimeStamp}
      footer={<ReplyForm ticketId={id} />}
    >
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showNewestMessage}
        onLayout={showNewestMessage}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <TicketDetails thread={thread} />
        {thread.messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
        {status !== 'answered' && (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t(`support.statusNotes.${status}`)}
          </AppText>
        )}
        <RefreshError error={query.error} onRetry={query.refetch} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
