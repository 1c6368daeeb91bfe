import {PickerPanel} from '../../components/forms/PickerPanel';
import type {DatePicker} from '../../services/datePicker';
import {useTheme} from '../../theme/useTheme';

export const PreviewDatePicker: DatePicker = props => (
  <PickerPanel
    onDone={() => {
      props.onChange(props.value);
      props.onClose();
    }}>
    <input
      autoFocus
      type="date"
      className="date-input"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minDate}
      max={props.maxDate}
      style={{colorScheme: useTheme().scheme}}
      onChange={({target}) => {
        if (target.value && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  </PickerPanel>
);
