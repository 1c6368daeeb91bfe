import {TextInput} from 'react-native';
import type {DatePicker} from '../../services/datePicker';

/** Picks the `YYYY-MM-DD` date that a test enters with `fireEvent.changeText`. */
export const FakeDatePicker: DatePicker = ({value, onChange, onClose}) => (
  <TextInput
    testID="date-picker"
    value={value}
    onChangeText={date => {
      onChange(date);
      onClose();
    }}
  />
);
