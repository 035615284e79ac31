import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import {
  type DayRange,
  findRangePreset,
  formatDayRange,
  getPresetRange,
} from '../../../utils';
import {
  BottomSheet,
  Button,
  Chip,
  PeriodPicker,
  useLanguage,
} from '../../common';

interface PeriodChipProps {
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

export function PeriodChip({ range, onChange }: PeriodChipProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(() => getPresetRange('thisMonth'));

  function describeRange(selected: DayRange) {
    const preset = findRangePreset(selected);
    return preset
      ? t(`common.period.${preset}`)
      : formatDayRange(selected, language);
  }

  function applyRange(selected: DayRange | undefined) {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <Chip
        label={range ? describeRange(range) : t('history.filters.anyDate')}
        isSelected={Boolean(range)}
        onPress={() => {
          setDraft(range ?? getPresetRange('thisMonth'));
          setIsOpen(true);
        }}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.period.title')}
      >
        <PeriodPicker range={draft} onChange={setDraft} />
        <Button
          label={t('history.filters.apply')}
          onPress={() => applyRange(draft)}
          style={styles.apply}
        />
        <Button
          variant="text"
          label={t('history.filters.anyDate')}
          onPress={() => applyRange(undefined)}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ apply: { marginTop: spacing.sm } });
