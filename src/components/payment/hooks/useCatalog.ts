import {
  useGetCatalogQuery,
  type NetworkCode,
  type PaymentType,
} from '../../../api';

const MAX_AGE_SECONDS = 15 * 60;

/** Without a catalog, the lookups return undefined and the quote checks the range. */
export function useCatalog() {
  const { data, error, refetch } = useGetCatalogQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });

  return {
    networks: data?.networks,
    error,
    refetch,
    findNetworkLabel: (code: NetworkCode | undefined) =>
      data?.networks.find((network) => network.code === code)?.label,
    findAmountRange: (type: PaymentType) =>
      data?.amountRanges.find((range) => range.type === type),
  };
}
