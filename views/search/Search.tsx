import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import type {Ship} from '../../api/generated';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {ShipSearchLayout} from './ShipSearchLayout';

export const Search = () => {
  const {formatMessage} = useIntl();
  const {openScreen, closeScreen} = useNavigation();
  const openShip = useCallback(
    (ship: Ship) => {
      Keyboard.dismiss();
      openScreen('ShipDetail', {shipId: ship.id});
    },
    [openScreen],
  );
  return (
    <ShipSearchLayout
      onSelect={openShip}
      action={
        <Button
          variant="plain"
          label={formatMessage(commonMessages.cancel)}
          onPress={closeScreen}
        />
      }
    />
  );
};
