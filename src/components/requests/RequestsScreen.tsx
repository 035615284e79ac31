import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { useIsOffline } from '../../store';
import { spacing } from '../../theme';
import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  RefreshError,
  Screen,
  SegmentedControl,
  ShimmerRows,
  useErrorMessage,
  usePullToRefresh,
} from '../common';
import { RequestCard } from './components/RequestCard';
import { useRequestPages } from './hooks/useRequestPages';
import { sortPendingFirst } from './utils/sortPendingFirst';

const ROLES = ['payer', 'requester'] as const;

export function RequestsScreen({
  navigation,
  route,
}: RootScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { role = 'payer', sentToName } = route.params ?? {};
  const query = useRequestPages(role);
  const { currentData: data, error, refetch } = query;
  const refreshControl = usePullToRefresh(refetch);
  const requests = sortPendingFirst(
    data?.pages.flatMap((page) => page.items) ?? []
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !isOffline) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (data) {
      return <EmptyState icon={Inbox} message={t(`requests.empty.${role}`)} />;
    }
    return error ? (
      <ErrorState
        message={getErrorMessage(error)}
        onRetry={refetch}
        isRetrying={query.isFetching}
      />
    ) : (
      <ShimmerRows rowCount={4} />
    );
  }

  return (
    <Screen
      title={t('requests.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      cachedAtMs={data && query.fulfilledTimeStamp}
      footer={
        <Button
          label={t('requests.create.action')}
          variant={
            role === 'requester' || requests.length === 0
              ? 'primary'
              : 'secondary'
          }
          onPress={() => navigation.navigate('RequestMoney')}
        />
      }
    >
      <FlashList
        data={requests}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {/* The key keeps a recycled row from showing another request's sheet or error. */}
            <RequestCard key={item.id} request={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={[styles.item, styles.header]}>
            <SegmentedControl
              label={t('requests.title')}
              options={ROLES.map((value) => ({
                value,
                label: t(`requests.roles.${value}`),
              }))}
              value={role}
              onChange={(value) =>
                navigation.setParams({ role: value, sentToName: undefined })
              }
            />
            {sentToName && requests[0]?.status === 'pending' ? (
              <Notice
                tone="success"
                message={t('requests.create.sent', { name: sentToName })}
              />
            ) : null}
            {data && <RefreshError error={error} onRetry={refetch} />}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          query.isFetchingNextPage ? <ShimmerRows rowCount={1} /> : null
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  item: { paddingBottom: spacing.md },
  header: { gap: spacing.md },
});
