import Anchor from 'lucide-react-native/icons/anchor';
import Plus from 'lucide-react-native/icons/plus';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {VoyageStop} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useCountdown} from '../../components/cruises/useCountdown';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import {showToast} from '../../components/toast/toast';
import {
  listUnloggedPortIds,
  type ItineraryEntry,
} from '../../helpers/itinerary';
import {updateCruise, type Cruise} from '../../store/cruises';
import {useAppDispatch} from '../../store/hooks';
import {LIMITS} from '../../store/limits';
import {ItineraryRow} from './ItineraryRow';
import {messages} from './messages';

interface Props {
  cruise: Cruise;
  entries: ItineraryEntry[];
  stops: VoyageStop[];
}

const AddVisitedPortsButton = ({cruise, stops}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const portIds = listUnloggedPortIds(cruise, stops).slice(
    0,
    LIMITS.destinationCount - cruise.destinations.length,
  );
  const setDestinations = (destinations: string[]) =>
    dispatch(updateCruise({id: cruise.id, changes: {destinations}}));
  const addPorts = () => {
    setDestinations([...cruise.destinations, ...portIds]);
    showToast({
      text: formatMessage(messages.portsAdded),
      onUndo: () => setDestinations(cruise.destinations),
    });
  };
  return (
    portIds.length > 0 && (
      <Button
        variant="tinted"
        icon={Plus}
        label={formatMessage(messages.addPorts, {count: portIds.length})}
        onPress={addPorts}
      />
    )
  );
};

export const Itinerary = (props: Props) => {
  const {cruise, entries, stops} = props;
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const isOver = useCountdown(cruise).countdown.phase === 'after';
  const hasTimes = entries.some(entry => entry.arrivedAt || entry.departedAt);
  return (
    <Section
      title={formatMessage(messages.itinerary)}
      note={hasTimes ? formatMessage(messages.localTimes) : undefined}>
      {entries.length === 0 ? (
        <Card>
          <ListRow
            hasChevron
            leading={<IconTile icon={Anchor} />}
            title={formatMessage(messages.noPorts)}
            subtitle={formatMessage(messages.noPortsHint)}
            onPress={() => openScreen('CruiseEditor', {cruiseId: cruise.id})}
          />
        </Card>
      ) : (
        <Card style={styles.card}>
          {entries.map((entry, index) => (
            <ItineraryRow
              key={index}
              entry={entry}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              marksPlanned={isOver && stops.length > 0}
            />
          ))}
        </Card>
      )}
      <AddVisitedPortsButton {...props} />
    </Section>
  );
};

const styles = StyleSheet.create({card: {paddingVertical: 6}});
