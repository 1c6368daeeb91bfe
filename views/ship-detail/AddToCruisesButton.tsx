import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useNavigation} from '../../components/navigation/useNavigation';
import {messages} from './messages';

export const AddToCruisesButton = ({shipId}: {shipId: string}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <Button
      label={formatMessage(messages.addToCruises)}
      onPress={() => openScreen('CruiseEditor', {shipId})}
    />
  );
};
