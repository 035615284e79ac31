import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import {
  Button,
  EmptyState,
  Notice,
  PagedListScreen,
  SegmentedControl,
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
  const { role = 'payer', sentToName } = route.params ?? {};
  const query = useRequestPages({ role });
  const requests = sortPendingFirst(
    query.currentData?.pages.flatMap((page) => page.items) ?? []
  );

  return (
    <PagedListScreen
      title={t('requests.title')}
      onBack={navigation.goBack}
      query={query}
      items={requests}
      // The key keeps a recycled row from showing another request's sheet or error.
      renderItem={(item) => <RequestCard key={item.id} request={item} />}
      emptyState={
        <EmptyState icon={Inbox} message={t(`requests.empty.${role}`)} />
      }
      listHeader={
        <>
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
        </>
      }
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
    />
  );
}
