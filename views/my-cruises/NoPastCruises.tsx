import BookOpen from 'lucide-react-native/icons/book-open';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../components/navigation/useNavigation';
import {messages} from './messages';

export const NoPastCruises = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={BookOpen}
        title={formatMessage(messages.noPastTitle)}
        body={formatMessage(messages.noPastBody)}>
        <Button
          variant="tinted"
          label={formatMessage(messages.logPastAction)}
          onPress={() => openScreen('CruiseEditor')}
        />
      </EmptyState>
    </Card>
  );
};
