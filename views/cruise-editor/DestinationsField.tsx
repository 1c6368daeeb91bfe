import {useField} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/forms/Field';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {messages} from './messages';

export const DestinationsField = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const portsById = useAppSelector(selectPortsById);
  const [{value: portIds}, {error}, {setValue}] =
    useField<string[]>('destinations');

  const openPicker = () =>
    openScreen('PortPicker', {
      title: formatMessage(messages.addPort),
      onSelect: (portId: string) =>
        setValue([...new Set([...portIds, portId])]),
    });

  return (
    <Field label={formatMessage(messages.destinations)} error={error}>
      <View style={styles.chips}>
        {portIds.map(portId => {
          const name =
            portsById[portId]?.name ?? formatMessage(messages.unknownPort);
          return (
            <Chip
              key={portId}
              isSelected
              label={name}
              aria-label={formatMessage(messages.removePort, {name})}
              trailingIcon={X}
              onPress={() => setValue(portIds.filter(id => id !== portId))}
            />
          );
        })}
        <Chip
          label={formatMessage(messages.addPort)}
          icon={Plus}
          onPress={openPicker}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  // Offsets the padding of the chips' touch targets.
  chips: {
    marginVertical: -4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
});
