import {
  useGetCatalogQuery,
  type NetworkCode,
  type PaymentType,
  type TransferDestination,
} from '../../../api';

const MAX_AGE_SECONDS = 15 * 60;

/** Without a catalog, the lookups return undefined and the quote checks the range. */
export function useCatalog() {
  const { data, error, refetch } = useGetCatalogQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });

  return {
    networks: data?.networks,
    institutions: data?.transfers?.institutions,
    error,
    refetch,
    findNetworkLabel: (code: NetworkCode | undefined) =>
      data?.networks.find((network) => network.code === code)?.label,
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
