import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectThemePreference, setTheme} from '../../store/settings';
import type {ThemePreference} from '../../theme/theme';
import {messages} from './messages';

const PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export const AppearanceField = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  const label = formatMessage(messages.appearance);
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={PREFERENCES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={preference}
        onChange={value => dispatch(setTheme(value))}
      />
    </Field>
  );
};
