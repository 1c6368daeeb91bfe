import Anchor from 'lucide-react-native/icons/anchor';
import {useIntl} from 'react-intl';
import {useListPortsQuery} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {ScrollContent} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {messages} from './messages';

/** Downloads the directory again, because the cached one may predate the port. */
export const MissingPort = () => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {error, isFetching, refetch} = useListPortsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  useTopBar({title: formatMessage(messages.title)});

  const renderState = () => {
    if (isFetching) {
      return <SkeletonList rowCount={4} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return (
      <Card>
        <EmptyState
          icon={Anchor}
          title={formatMessage(messages.notFoundTitle)}
          body={formatMessage(messages.notFoundBody)}>
          <Button
            variant="tinted"
            label={formatMessage(messages.back)}
            onPress={closeScreen}
          />
        </EmptyState>
      </Card>
    );
  };

  return <ScrollContent>{renderState()}</ScrollContent>;
};
