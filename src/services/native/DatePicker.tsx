import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import { formatLocalDay } from '../../utils';
import type { DatePickerProps } from '../types';

// The library's Android component reopens its dialog on every render.
export function AndroidDialog({
  day,
  maxDay,
  onChange,
  onClose,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseISO(day),
      maximumDate: parseISO(maxDay),
      onValueChange(_event, date) {
        onClose();
        onChange(formatLocalDay(date));
      },
      onDismiss: onClose,
      onError: onClose,
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function InlineCalendar({
  day,
  maxDay,
  language,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      display="inline"
      themeVariant="dark"
      accentColor={colors.accent}
      locale={language}
      value={parseISO(day)}
      maximumDate={parseISO(maxDay)}
      onValueChange={(_event, date) => onChange(formatLocalDay(date))}
    />
  );
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDialog : InlineCalendar;
