import {useField} from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {PickerField} from '../../components/forms/PickerField';
import {Sheet} from '../../components/Sheet';
import {useToday} from '../../components/useToday';
import {formatDate} from '../../helpers/dateFormat';
import {MIN_TOUCH_SIZE, radii} from '../../theme/theme';
import {messages} from './messages';
import {listUpcomingMonths} from './upcomingMonths';

export const MonthField = ({style}: {style: StyleProp<ViewStyle>}) => {
  const {formatMessage} = useIntl();
  const today = useToday();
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
              <View role="radiogroup" aria-label={year} style={styles.grid}>
                {months.map(month => (
                  <Button
                    key={month}
                    role="radio"
                    aria-label={formatDate(month, 'monthYear')}
                    aria-checked={month === value}
                    variant={month === value ? 'filled' : 'tinted'}
                    label={formatDate(month, 'month')}
                    style={styles.month}
                    onPress={() => {
                      setValue(month);
                      setIsOpen(false);
                    }}
                  />
                ))}
              </View>
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: 7},
  month: {
    width: '23.4%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    borderRadius: radii.input,
  },
});
