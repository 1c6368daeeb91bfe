import {memo} from 'react';
import {useIntl} from 'react-intl';
import {
  formatCountdown,
  formatNights,
} from '../../components/cruises/countdownText';
import {DateTile} from '../../components/cruises/DateTile';
import {useCountdown} from '../../components/cruises/useCountdown';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Pill} from '../../components/Pill';
import {hasJustEnded} from '../../helpers/countdown';
import {joinDetails} from '../../helpers/joinDetails';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortById, selectPortsById} from '../../store/ports';
import {messages} from './messages';

const MAX_NAMED_PORT_COUNT = 3;

export const CruiseRow = memo(({cruise}: {cruise: Cruise}) => {
  const intl = useIntl();
  const {openScreen} = useNavigation();
  const {countdown, today} = useCountdown(cruise);
  const portsById = useAppSelector(selectPortsById);
  const embarkPort = useAppSelector(state =>
    selectPortById(state, cruise.embarkPortId),
  );
  const isPast = countdown.phase === 'after';
  const year = cruise.departDate.slice(0, 4);
  const portNames = cruise.destinations.flatMap(
    id => portsById[id]?.name ?? [],
  );

  const summary =
    isPast && portNames.length > 0
      ? intl.formatMessage(messages.portList, {
          names: portNames.slice(0, MAX_NAMED_PORT_COUNT).join(', '),
          moreCount: Math.max(0, portNames.length - MAX_NAMED_PORT_COUNT),
        })
      : joinDetails([embarkPort?.name, formatNights(intl, cruise)]);
  const hasYear = isPast || !today.startsWith(year);
  const hasPill = !isPast || hasJustEnded(cruise, today);

  return (
    <ListRow
      leading={<DateTile date={cruise.departDate} />}
      title={cruise.shipName}
      subtitle={joinDetails([hasYear ? year : null, summary])}
      trailing={
        hasPill && (
          <Pill
            label={formatCountdown(intl, countdown)}
            color={countdown.phase === 'before' ? 'primary' : 'success'}
          />
        )
      }
      hasChevron={!hasPill}
      onPress={() => openScreen('CruiseDetail', {cruiseId: cruise.id})}
    />
  );
});
