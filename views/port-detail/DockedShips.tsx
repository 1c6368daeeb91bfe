import {useIntl} from 'react-intl';
import type {DockedShip} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {EmptyCard} from '../../components/EmptyCard';
import {Section} from '../../components/Section';
import {shipMessages} from '../../components/ships/messages';
import {formatAge} from '../../components/ships/shipText';
import {SkeletonList} from '../../components/Skeleton';
import {useNow} from '../../components/useNow';
import {isStale} from '../../helpers/staleness';
import {CallRow} from './CallRow';
import {estimateGuestCount} from './guestCount';
import {messages} from './messages';
import {useCallTime} from './useCallTime';

interface RowProps {
  ship: DockedShip;
  timeZone: string;
}

const DockedShipRow = ({ship, timeZone}: RowProps) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const describeTime = useCallTime(timeZone);
  const now = useNow();

  const getSubtitle = () => {
    if (isStale(ship, now)) {
      const age = formatAge(intl, ship.updatedAt, now);
      return formatMessage(shipMessages.lastSeen, {age});
    }
    if (ship.since === null) {
      return formatMessage(messages.inPort);
    }
    const {time, day, isToday} = describeTime(ship.since);
    return formatMessage(isToday ? messages.since : messages.sinceDay, {
      time,
      day,
    });
  };

  const getDeparture = () => {
    if (ship.departure === null) {
      return undefined;
    }
    const {source} = ship.departure;
    const {time, day, isToday} = describeTime(ship.departure.time);
    const caption = formatMessage(
      isToday ? messages.leavesToday : messages.leavesOn,
      {source, day},
    );
    return {time, source, caption};
  };

  return (
    <CallRow
      shipId={ship.shipId}
      shipName={ship.shipName}
      subtitle={getSubtitle()}
      when={getDeparture()}
    />
  );
};

interface Props {
  /** Undefined while loading. */
  ships: DockedShip[] | undefined;
  timeZone: string;
}

export const DockedShips = ({ships, timeZone}: Props) => {
  const {formatMessage} = useIntl();
  const count = estimateGuestCount(ships ?? []);
  return (
    <Section
      title={formatMessage(messages.dockedNow)}
      note={count > 0 ? formatMessage(messages.guests, {count}) : undefined}>
      {!ships && <SkeletonList rowCount={2} />}
      {ships?.length === 0 && (
        <EmptyCard text={formatMessage(messages.noShipsDocked)} />
      )}
      {!!ships?.length && (
        <ListCard>
          {ships.map(ship => (
            <DockedShipRow key={ship.shipId} ship={ship} timeZone={timeZone} />
          ))}
        </ListCard>
      )}
    </Section>
  );
};
