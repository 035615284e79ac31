import type { TFunction } from 'i18next';

/** The provider's `taxType` values that have a translation. */
const KNOWN_TAX_TYPES = [
  'PAYE',
  'VAT',
  'Income tax',
  'Trading licence',
  'Rental income',
] as const;

/** Translates a known tax type, and returns any other unchanged. */
export function formatTaxType(taxType: string, t: TFunction): string {
  const knownType = KNOWN_TAX_TYPES.find((name) => name === taxType);
  return knownType ? t(`bills.tax.types.${knownType}`) : taxType;
}
