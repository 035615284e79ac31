import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  useGetCatalogQuery,
  type Network,
  type NetworkCode,
  type PaymentType,
  type TransferDestination,
} from '../../../api';

const MAX_AGE_SECONDS = 15 * 60;

/** Translates the server's default label. An operator's own label stays as typed. */
function translateNetwork(network: Network, t: TFunction): Network {
  const key = `payment.defaultNetworkLabels.${network.code}` as const;
  const isDefault = network.label === t(key, { lng: 'en' });
  return isDefault ? { ...network, label: t(key) } : network;
}

/** Without a catalog, the lookups return undefined and the quote checks the range. */
export function useCatalog() {
  const { t } = useTranslation();
  const { data, error, refetch } = useGetCatalogQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });
  const networks = data?.networks.map((network) =>
    translateNetwork(network, t)
  );

  return {
    networks,
    institutions: data?.transfers?.institutions,
    error,
    refetch,
    findNetworkLabel: (code: NetworkCode | undefined) =>
      networks?.find((network) => network.code === code)?.label,
    findInstitutionName: (code: string | undefined) =>
      data?.transfers?.institutions.find(
        (institution) => institution.code === code
      )?.name,
    findTransferFee: (
      destination: TransferDestination | undefined,
      amount: number
    ) =>
      data?.transfers?.fees
        .filter(
          (tier) => tier.destination === destination && tier.minAmount <= amount
        )
        .pop()?.fee,
    findAmountRange: (type: PaymentType) =>
      data?.amountRanges.find((range) => range.type === type),
  };
}
