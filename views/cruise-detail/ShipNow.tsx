import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import {ShipRow} from '../../components/ships/ShipRow';
import {ShipStatusPill} from '../../components/ships/ShipStatusPill';
import {messages} from './messages';

export const ShipNow = ({ship}: {ship: Ship}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <Section title={formatMessage(messages.shipNow)}>
      <Card>
        <ShipRow
          ship={ship}
          hasChevron
          trailing={<ShipStatusPill ship={ship} />}
          onPress={() => openScreen('ShipDetail', {shipId: ship.id})}
        />
      </Card>
    </Section>
  );
};
