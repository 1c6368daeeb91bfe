import {isSameYear} from 'date-fns/isSameYear';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {useIntl} from 'react-intl';
import type {PortCall} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {EmptyCard} from '../../components/EmptyCard';
import {IconTile} from '../../components/IconTile';
import {InlineError} from '../../components/InlineError';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import type {ShipVoyage} from '../../components/ships/useShipVoyage';
import {SkeletonList} from '../../components/Skeleton';
import {useNow} from '../../components/useNow';
import {useTimeFormatter} from '../../components/useTimeFormatter';
import {messages} from './messages';

const MAX_CALL_COUNT = 6;

const CallRow = ({
  call: {kind, portId, portName, portTimeZone, time},
}: {
  call: PortCall;
}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {formatDateTime} = useTimeFormatter();
  const dateStyle = isSameYear(time, useNow())
    ? 'weekdayDayMonth'
    : 'dayMonthYear';
  return (
    <ListRow
      leading={
        kind === 'arrival' ? (
          <IconTile icon={ArrowDownLeft} color="success" />
        ) : (
          <IconTile icon={ArrowUpRight} />
        )
      }
      title={formatMessage(messages.call, {kind, port: portName})}
      subtitle={formatDateTime(time, dateStyle, portTimeZone)}
      hasChevron
      onPress={() => openScreen('PortDetail', {portId})}
    />
  );
};

export const RecentCalls = ({
  voyage: {calls, hasCallsError, refetchCalls},
}: {
  voyage: ShipVoyage;
}) => {
  const {formatMessage} = useIntl();

  const renderContent = () => {
    if (!calls) {
      return hasCallsError ? (
        <InlineError
          text={formatMessage(messages.callsError)}
          onRetry={refetchCalls}
        />
      ) : (
        <SkeletonList rowCount={2} />
      );
    }
    if (calls.length === 0) {
      return <EmptyCard text={formatMessage(messages.callsEmpty)} />;
    }
    return (
      <ListCard>
        {calls.slice(0, MAX_CALL_COUNT).map(call => (
          <CallRow key={`${call.kind} ${call.time}`} call={call} />
        ))}
      </ListCard>
    );
  };

  return (
    <Section
      title={formatMessage(messages.callsTitle)}
      note={calls?.length ? formatMessage(messages.callsNote) : undefined}>
      {renderContent()}
    </Section>
  );
};
