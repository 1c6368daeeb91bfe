import {useField} from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {Field} from '../../components/forms/Field';
import {PickerField} from '../../components/forms/PickerField';
import {Sheet} from '../../components/Sheet';
import {useNow} from '../../components/useNow';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {ChipGroup} from './ChipGroup';
import {messages} from './messages';
import {listUpcomingMonths} from './upcomingMonths';

export const MonthField = ({style}: {style: StyleProp<ViewStyle>}) => {
  const {formatMessage} = useIntl();
  const today = getLocalDate(useNow(), useServices().device.getTimeZone());
  const [{value}, , {setValue}] = useField<string>('month');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        name="month"
        label={formatMessage(messages.month)}
        displayValue={value && formatDate(value, 'monthYear')}
        placeholder={formatMessage(messages.choose)}
        icon={Calendar}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={formatMessage(messages.monthTitle)}
          onClose={() => setIsOpen(false)}>
          {listUpcomingMonths(today).map(({year, months}) => (
            <Field key={year} label={year}>
              <ChipGroup
                label={year}
                options={months.map(month => ({
                  value: month,
                  label: formatDate(month, 'month'),
                  accessibilityLabel: formatDate(month, 'monthYear'),
                }))}
                value={value}
                onChange={month => {
                  setValue(month);
                  setIsOpen(false);
                }}
              />
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
};
