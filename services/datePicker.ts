import type {ComponentType} from 'react';

/** All dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  minDate: string;
  maxDate: string;
  /** The phone's time zone, in which the picker shows its days. */
  timeZone: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** Open while mounted: an inline calendar on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
