import { memo } from 'react';
import { formatNumber } from '../../../utils';
import { Chip, useLanguage } from '../../common';

interface QuickAmountChipProps {
  amount: number;
  isSelected: boolean;
  onSelect: (amount: number) => void;
}

function QuickAmountChipView({
  amount,
  isSelected,
  onSelect,
}: QuickAmountChipProps) {
  const language = useLanguage();
  return (
    <Chip
      label={formatNumber(amount, language)}
      isSelected={isSelected}
      isDense
      onPress={() => onSelect(amount)}
    />
  );
}

export const QuickAmountChip = memo(QuickAmountChipView);
