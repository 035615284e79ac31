import Calendar from 'lucide-react-native/icons/calendar';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { colors, spacing } from '../../theme';
import {
  type DayRange,
  findRangePreset,
  formatDate,
  getDayKey,
  getPresetRange,
  rangePresets,
} from '../../utils';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Chip } from './Chip';
import { useHasLargeText } from './hooks/useHasLargeText';
import { useLanguage } from './hooks/useLanguage';
import { ListRow } from './ListRow';

interface PeriodPickerProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

/** Presets, and a first and last day that stay in order. */
export function PeriodPicker({ range, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [editedEnd, setEditedEnd] = useState<keyof DayRange>();
  const presetStyle = useHasLargeText() ? styles.fullWidth : styles.half;
  const selectedPreset = findRangePreset(range);

  function changeDay(end: keyof DayRange, day: string) {
    const changed = { ...range, [end]: day };
    onChange(changed.from <= changed.to ? changed : { from: day, to: day });
  }

  return (
    <>
      <View style={styles.presets}>
        {rangePresets.map((preset) => (
          <View key={preset} style={presetStyle}>
            <Chip
              label={t(`common.period.${preset}`)}
              isSelected={preset === selectedPreset}
              onPress={() => {
                setEditedEnd(undefined);
                onChange(getPresetRange(preset));
              }}
            />
          </View>
        ))}
        <View style={presetStyle}>
          <Chip
            label={t('common.period.custom')}
            isSelected={!selectedPreset}
            onPress={() => setEditedEnd('from')}
          />
        </View>
      </View>
      <Card style={styles.days}>
        {(['from', 'to'] as const).map((end) => (
          <Fragment key={end}>
            {end === 'to' && <Divider />}
            <ListRow
              title={t(`common.period.${end}`)}
              leading={<Calendar size={20} color={colors.textSecondary} />}
              trailing={
                <AppText weight="semibold" color="accent">
                  {formatDate(range[end], language)}
                </AppText>
              }
              onPress={() => setEditedEnd(end === editedEnd ? undefined : end)}
            />
            {end === editedEnd && (
              <DatePicker
                day={range[end]}
                maxDay={getDayKey(Date.now())}
                language={language}
                onChange={(day) => changeDay(end, day)}
                onClose={() => setEditedEnd(undefined)}
              />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  half: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  days: { backgroundColor: colors.surfaceRaised },
});
