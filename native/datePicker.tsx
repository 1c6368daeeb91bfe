import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {PickerPanel} from '../components/forms/PickerPanel';
import {getStartOfDateMs} from '../helpers/calendarDates';
import {getLocalDate} from '../helpers/dateFormat';
import type {DatePickerProps} from '../services/datePicker';
import {useTheme} from '../theme/useTheme';

const getNativeOptions = (props: DatePickerProps) => {
  const convertToInstant = (date: string) =>
    new Date(getStartOfDateMs(date, props.timeZone));
  return {
    mode: 'date' as const,
    value: convertToInstant(props.value),
    minimumDate: convertToInstant(props.minDate),
    maximumDate: convertToInstant(props.maxDate),
    timeZoneName: props.timeZone,
    onValueChange: (_event: unknown, instant: Date) =>
      props.onChange(getLocalDate(instant.getTime(), props.timeZone)),
  };
};

export const AndroidDatePicker = (props: DatePickerProps) => {
  const openDialog = useEffectEvent(() => {
    const options = getNativeOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, instant) => {
        options.onValueChange(event, instant);
        props.onClose();
      },
      onDismiss: props.onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
};

export const IosDatePicker = (props: DatePickerProps) => {
  const {scheme, colors} = useTheme();
  // The calendar reports no change for the date that it opened on.
  const confirmDate = () => {
    props.onChange(props.value);
    props.onClose();
  };
  return (
    <PickerPanel onDone={confirmDate}>
      <DateTimePicker
        {...getNativeOptions(props)}
        display="inline"
        themeVariant={scheme}
        accentColor={colors.primary}
        accessibilityLabel={props.label}
      />
    </PickerPanel>
  );
};

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
