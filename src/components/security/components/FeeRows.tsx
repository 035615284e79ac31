import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FeeTableTier } from '../../../api';
import { spacing } from '../../../theme';
import { formatAmount, formatNumber } from '../../../utils';
import { AppText, DetailRow, Divider, useLanguage } from '../../common';
import { listFeeBands, type FeeBand } from '../utils/feeBands';

interface FeeRowsProps {
  label: string;
  feeType: string;
  tiers: FeeTableTier[];
}

/** One row for a flat fee, or a heading and one row per band of amounts. */
export function FeeRows({ label, feeType, tiers }: FeeRowsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const bands = listFeeBands(tiers, feeType);
  const isFlat = bands.length === 1;

  function describeBand({ minAmount, maxAmount }: FeeBand) {
    const min = formatNumber(minAmount, language);
    if (maxAmount === undefined) {
      return t('security.fees.from', { min });
    }
    const max = formatNumber(maxAmount, language);
    return minAmount === 0
      ? t('security.fees.upTo', { max })
      : `${min} – ${max}`;
  }

  return (
    <>
      {!isFlat && (
        <>
          <Divider />
          <AppText role="heading" weight="semibold" style={styles.heading}>
            {label}
          </AppText>
        </>
      )}
      {bands.map((band) => (
        <DetailRow
          key={band.minAmount}
          label={isFlat ? label : describeBand(band)}
          value={
            band.fee > 0 ? formatAmount(band.fee, language) : t('common.free')
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
