import {useFormikContext} from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {PickerField} from '../../components/forms/PickerField';
import {formatDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {getDateRange} from './cruiseSchema';
import type {CruiseFormValues} from './formValues';
import {messages} from './messages';

const DATE_FIELD_NAMES = ['departDate', 'returnDate'] as const;

type DateFieldName = (typeof DATE_FIELD_NAMES)[number];

export const DateFields = ({today}: {today: string}) => {
  const {formatMessage} = useIntl();
  const {DatePicker, device} = useServices();
  const {values, setFieldValue, setFieldTouched} =
    useFormikContext<CruiseFormValues>();
  const [openName, setOpenName] = useState<DateFieldName | null>(null);

  const changeDate = async (name: DateFieldName, date: string) => {
    // The value is validated first, or the previous error would flash.
    await setFieldValue(name, date);
    await setFieldTouched(name, true, false);
  };

  return (
    <>
      <View style={styles.row}>
        {DATE_FIELD_NAMES.map(name => (
          <PickerField
            key={name}
            name={name}
            label={formatMessage(messages[name])}
            displayValue={
              values[name] && formatDate(values[name], 'dayMonthYear')
            }
            placeholder={formatMessage(messages.chooseDate)}
            icon={Calendar}
            isActive={name === openName}
            style={styles.field}
            onPress={() => setOpenName(name === openName ? null : name)}
          />
        ))}
      </View>
      {openName && (
        <DatePicker
          key={openName}
          label={formatMessage(messages[openName])}
          value={
            values[openName] || values.departDate || values.returnDate || today
          }
          {...getDateRange(today)}
          timeZone={device.getTimeZone()}
          onChange={date => changeDate(openName, date)}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  field: {flexGrow: 1, flexBasis: 160},
});
