import Star from 'lucide-react-native/icons/star';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../components/navigation/useNavigation';
import type {FavouriteKind} from '../../store/favourites';
import {messages} from './messages';

export const NoFavourites = ({kind}: {kind: FavouriteKind}) => {
  const {formatMessage} = useIntl();
  const {openScreen, openTab} = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={Star}
        title={formatMessage(messages.emptyTitle, {kind})}
        body={formatMessage(messages.emptyBody, {kind})}>
        {kind === 'ship' ? (
          <Button
            label={formatMessage(messages.findShip)}
            onPress={() => openScreen('Search')}
          />
        ) : (
          <Button
            label={formatMessage(messages.browsePorts)}
            onPress={() => openTab('Ports')}
          />
        )}
      </EmptyState>
    </Card>
  );
};
