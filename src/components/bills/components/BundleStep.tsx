import { useFocusEffect } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListBundlesQuery,
  type Bundle,
  type BundleKind,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { formatAmount } from '../../../utils';
import {
  AppText,
  Card,
  Divider,
  EmptyState,
  ListRow,
  QueryPlaceholder,
  RefreshError,
  Screen,
  SegmentedControl,
  useLanguage,
  usePullToRefresh,
} from '../../common';
import { RecipientCard, type EntryStep } from '../../payment';

const KINDS: BundleKind[] = ['data', 'voice'];

/** The catalog of the recipient's network. A bundle's price is the amount. */
export function BundleStep({ draft, onChangeRecipient, ...header }: EntryStep) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const [kind, setKind] = useState<BundleKind>('data');
  const { data, error, isFetching, fulfilledTimeStamp, refetch } =
    useListBundlesQuery();
  const refreshControl = usePullToRefresh(refetch);
  const { target } = draft.details;
  const bundles = data?.items.filter(
    (bundle) => bundle.network === target.network && bundle.kind === kind
  );

  // Confirm may have reported a new price or a withdrawn bundle.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch])
  );

  function openConfirm({ code, price }: Bundle) {
    navigation.navigate('Confirm', {
      details: { target: { ...target, productCode: code }, amount: price },
    });
  }

  function renderCatalog() {
    if (!bundles) {
      return (
        <QueryPlaceholder
          error={error}
          onRetry={refetch}
          isRetrying={isFetching}
          cardHeights={[240]}
        />
      );
    }
    if (bundles.length === 0) {
      return (
        <EmptyState
          icon={PackageOpen}
          message={t(`bills.bundles.empty.${kind}`)}
          action={{
            label: t('bills.bundles.buyAirtime'),
            onPress: () => navigation.replace('Airtime'),
          }}
        />
      );
    }
    return (
      <Card>
        {bundles.map((bundle, index) => (
          <Fragment key={bundle.code}>
            {index > 0 && <Divider />}
            <ListRow
              title={bundle.name}
              subtitle={t('bills.bundles.validity', {
                count: bundle.validityDays,
              })}
              trailing={
                <AppText weight="semibold" color="accent">
                  {formatAmount(bundle.price, language)}
                </AppText>
              }
              hasChevron
              onPress={() => openConfirm(bundle)}
            />
          </Fragment>
        ))}
      </Card>
    );
  }

  return (
    <Screen
      {...header}
      cachedAtMs={fulfilledTimeStamp}
      refreshControl={refreshControl}
    >
      <RecipientCard draft={draft} onChange={onChangeRecipient} />
      <SegmentedControl
        label={t('bills.bundles.kind')}
        options={KINDS.map((value) => ({
          value,
          label: t(`bills.bundles.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {data && <RefreshError error={error} onRetry={refetch} />}
      {renderCatalog()}
    </Screen>
  );
}
