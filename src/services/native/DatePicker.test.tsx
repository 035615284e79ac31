import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDialog, InlineCalendar } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
// Late in the phone's day, so that a conversion to another zone changes the date.
const PICKED_DATE = new Date(2027, 0, 5, 23, 30);
const PICK_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
};
const props = {
  day: '2027-01-01',
  maxDay: '2027-01-10',
  language: 'en',
  onChange: jest.fn(),
  onClose: jest.fn(),
} as const;

function renderDialog() {
  render(<AndroidDialog {...props} />);
  return openDialog.mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

it('reports the day picked in the Android dialog', () => {
  renderDialog().onValueChange?.(PICK_EVENT, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith('2027-01-05');
});

it('closes when the Android dialog is dismissed', () => {
  renderDialog().onDismiss?.();

  expect(props.onClose).toHaveBeenCalled();
});

it('closes when the Android dialog cannot open', () => {
  renderDialog().onError?.(new Error('E_NO_ACTIVITY'));

  expect(props.onClose).toHaveBeenCalled();
});

it('does not reopen the Android dialog on a render', () => {
  renderDialog();

  screen.rerender(<AndroidDialog {...props} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports the day picked in the iOS calendar', () => {
  render(<InlineCalendar {...props} />);

  fireEvent(screen.root, 'valueChange', PICK_EVENT, PICKED_DATE);

  expect(props.onChange).toHaveBeenCalledWith('2027-01-05');
});
