import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {RawIntlProvider} from 'react-intl';
import {intl} from '../i18n/intl';
import type {DatePicker, DatePickerProps} from '../services/datePicker';
import {AndroidDatePicker, IosDatePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

const getDialogOptions = () =>
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
const getCalendarProps = () => jest.mocked(DateTimePicker).mock.lastCall![0];

const renderPicker = (
  Picker: DatePicker,
  overrides: Partial<DatePickerProps> = {},
) => {
  const props = {
    label: 'Departure',
    value: '2026-06-09',
    minDate: '1950-01-01',
    maxDate: '2037-01-10',
    timeZone: 'UTC',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(
    <RawIntlProvider value={intl}>
      <Picker {...props} />
    </RawIntlProvider>,
  );
  return props;
};

describe.each([
  ['Android', AndroidDatePicker, getDialogOptions],
  ['iOS', IosDatePicker, getCalendarProps],
])('on %s', (_, Picker, getNativeOptions) => {
  test('opens on 9 June in San Francisco, not the evening before', () => {
    renderPicker(Picker, {timeZone: 'America/Los_Angeles'});

    expect(getNativeOptions().value).toEqual(
      new Date('2026-06-09T00:00-07:00'),
    );
  });

  test('reports 21 February when picked at 00:30 in Kolkata', () => {
    const {onChange} = renderPicker(Picker, {timeZone: 'Asia/Kolkata'});

    getNativeOptions().onValueChange?.(
      CHANGE_EVENT,
      new Date('2027-02-21T00:30+05:30'),
    );

    expect(onChange).toHaveBeenCalledWith('2027-02-21');
  });
});

test('dismissing the Android dialog closes the picker without a date', () => {
  const {onChange, onClose} = renderPicker(AndroidDatePicker);

  getDialogOptions().onDismiss?.();

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('Done on iOS picks the date that the calendar opened on', () => {
  const {onChange} = renderPicker(IosDatePicker);

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onChange).toHaveBeenCalledWith('2026-06-09');
});
