import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import type {RouteParams} from '../../services/routes';
import {messages} from './messages';
import {ShipSearchLayout} from './ShipSearchLayout';

export const ShipPicker = ({onSelect}: RouteParams['ShipPicker']) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  useTopBar({
    title: formatMessage(messages.pickerTitle),
    leftButton: {
      label: formatMessage(commonMessages.cancel),
      onPress: closeScreen,
    },
  });

  const selectShip = useCallback(
    (ship: Ship) => {
      onSelect({shipId: ship.id, shipName: ship.name, line: ship.line});
      closeScreen();
    },
    [closeScreen, onSelect],
  );

  const renderTypedName = (name: string) =>
    name !== '' && (
      <Card>
        <ListRow
          leading={<IconTile icon={PencilLine} />}
          title={formatMessage(messages.useTypedName, {name})}
          subtitle={formatMessage(messages.useTypedNameHint)}
          onPress={() => {
            onSelect({shipId: null, shipName: name, line: null});
            closeScreen();
          }}
        />
      </Card>
    );

  return (
    <ShipSearchLayout onSelect={selectShip} renderFooter={renderTypedName} />
  );
};
