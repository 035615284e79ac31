import { isMatch } from 'date-fns/isMatch';
import { TextField } from '../../src/components/common/TextField';
import type { DatePickerProps } from '../../src/services';

/** Takes a typed day in place of the phone's calendar. */
export function FakeDatePicker({
  day,
  maxDay,
  onChange,
  onClose,
}: DatePickerProps) {
  function selectDay(text: string) {
    const isDay = text.length === day.length && isMatch(text, 'yyyy-MM-dd');
    if (isDay && text <= maxDay) {
      onClose();
      onChange(text);
    }
  }

  return (
    <TextField label="YYYY-MM-DD" placeholder={day} onChangeText={selectDay} />
  );
}
