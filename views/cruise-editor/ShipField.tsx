import {useFormikContext} from 'formik';
import Search from 'lucide-react-native/icons/search';
import Ship from 'lucide-react-native/icons/ship';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {useNavigation} from '../../components/navigation/useNavigation';
import type {RouteParams} from '../../services/routes';
import type {CruiseFormValues} from './formValues';
import {messages} from './messages';

/** The ship's name, typed or picked. Picking also fills the line. */
export const ShipField = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {initialValues, setValues} = useFormikContext<CruiseFormValues>();

  const selectShip: RouteParams['ShipPicker']['onSelect'] = ship =>
    setValues(values => ({...values, ...ship, line: ship.line ?? values.line}));

  const changeName = (shipName: string) => {
    const shipId =
      shipName === initialValues.shipName ? initialValues.shipId : null;
    setValues(values => ({...values, shipName, shipId}));
  };

  return (
    <TextField
      name="shipName"
      label={formatMessage(messages.ship)}
      placeholder={formatMessage(messages.shipPlaceholder)}
      icon={Ship}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={changeName}
      // Leaving the empty field for the picker is not an error.
      onBlur={undefined}
      control={
        <IconButton
          icon={Search}
          size={20}
          label={formatMessage(messages.findShip)}
          onPress={() => openScreen('ShipPicker', {onSelect: selectShip})}
        />
      }
    />
  );
};
