import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useIntl} from 'react-intl';
import {hasErrorKind} from '../api/errors';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {commonMessages as messages} from './messages';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Explains a failed request when there is nothing cached to show. */
export const ErrorState = ({error, onRetry}: Props) => {
  const {formatMessage} = useIntl();
  const isOffline = hasErrorKind(error, 'unreachable');
  return (
    <Card>
      <EmptyState
        icon={isOffline ? CloudOff : CloudAlert}
        title={formatMessage(
          isOffline ? messages.offlineTitle : messages.serverErrorTitle,
        )}
        body={formatMessage(
          isOffline ? messages.offlineBody : messages.serverErrorBody,
        )}>
        <Button
          variant="tinted"
          label={formatMessage(messages.retry)}
          onPress={() => onRetry()}
        />
      </EmptyState>
    </Card>
  );
};
