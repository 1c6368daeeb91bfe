import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import type {Units as UnitChoices} from '../../helpers/units';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUnitOverrides, setUnitOverrides} from '../../store/settings';
import {messages} from './messages';

interface UnitFieldProps {
  name: keyof UnitChoices;
  values: UnitChoices[keyof UnitChoices][];
}

const UnitField = ({name, values}: UnitFieldProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const overrides = useAppSelector(selectUnitOverrides);
  const label = formatMessage(messages[name]);

  const setOverride = (value: string) => {
    const nextOverrides = {...overrides, [name]: value};
    if (value === 'auto') {
      delete nextOverrides[name];
    }
    dispatch(setUnitOverrides(nextOverrides));
  };
  return (
    <Field label={label}>
      <SegmentedControl<string>
        label={label}
        options={['auto' as const, ...values].map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={overrides[name] ?? 'auto'}
        onChange={setOverride}
      />
    </Field>
  );
};

export const Units = () => {
  const {formatMessage} = useIntl();
  useTopBar({title: formatMessage(messages.title)});
  return (
    <Screen>
      <ScrollContent>
        <UnitField name="temperature" values={['celsius', 'fahrenheit']} />
        <UnitField name="length" values={['metres', 'feet']} />
        <UnitField name="clock" values={['24h', '12h']} />
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.hint)}
        </Text>
      </ScrollContent>
    </Screen>
  );
};
