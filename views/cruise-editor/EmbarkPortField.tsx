import {useField} from 'formik';
import Anchor from 'lucide-react-native/icons/anchor';
import X from 'lucide-react-native/icons/x';
import {useIntl} from 'react-intl';
import {PickerField} from '../../components/forms/PickerField';
import {IconButton} from '../../components/IconButton';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {messages} from './messages';

export const EmbarkPortField = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const [{value: portId}, , {setValue}] = useField<string | null>(
    'embarkPortId',
  );
  const port = useAppSelector(state => selectPortById(state, portId));
  const label = formatMessage(messages.embarkPort);
  const portName = port
    ? formatMessage(messages.portInCountry, {
        name: port.name,
        country: port.country,
      })
    : formatMessage(messages.unknownPort);
  return (
    <PickerField
      name="embarkPortId"
      label={label}
      displayValue={portId && portName}
      placeholder={formatMessage(messages.choosePort)}
      icon={Anchor}
      onPress={() =>
        openScreen('PortPicker', {title: label, onSelect: setValue})
      }
      control={
        portId !== null && (
          <IconButton
            icon={X}
            size={18}
            color="textMuted"
            label={formatMessage(messages.removeEmbarkPort)}
            onPress={() => setValue(null)}
          />
        )
      }
    />
  );
};
