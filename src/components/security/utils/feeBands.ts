import type { FeeTableTier } from '../../../api';

export interface FeeBand {
  minAmount: number;
  /** Absent for the last band. */
  maxAmount?: number;
  fee: number;
}

/** Returns bands that cover every amount. An amount below the first tier is free. */
export function listFeeBands(
  tiers: FeeTableTier[],
  feeType: string
): FeeBand[] {
  const typeTiers = tiers.filter((tier) => tier.feeType === feeType);
  const coveringTiers =
    typeTiers[0]?.minAmount === 0
      ? typeTiers
      : [{ minAmount: 0, fee: 0 }, ...typeTiers];
  return coveringTiers.map(({ minAmount, fee }, index) => {
    const nextTier = coveringTiers[index + 1];
    return { minAmount, maxAmount: nextTier && nextTier.minAmount - 1, fee };
  });
}
