import {useIntl} from 'react-intl';
import type {PortEvent} from '../../api/generated';
import {CollapsibleListCard} from '../../components/CollapsibleListCard';
import {CallRow} from './CallRow';
import {messages} from './messages';
import {useCallTime} from './useCallTime';

const COLLAPSED_ROW_COUNT = 5;

interface Props {
  calls: PortEvent[];
  timeZone: string;
}

/** Actual or expected calls. A long list starts collapsed. */
export const CallList = ({calls, timeZone}: Props) => {
  const {formatMessage} = useIntl();
  const describeTime = useCallTime(timeZone);

  const getSubtitle = ({actual, kind, origin, source}: PortEvent) => {
    if (actual) {
      return formatMessage(messages.recentCall, {kind});
    }
    const sourceText = formatMessage(messages.source, {source});
    return origin
      ? formatMessage(messages.from, {origin, source: sourceText})
      : sourceText;
  };

  return (
    <CollapsibleListCard
      collapsedRowCount={COLLAPSED_ROW_COUNT}
      expandLabel={formatMessage(messages.showAll, {count: calls.length})}>
      {calls.map(call => {
        const {time, day} = describeTime(call.time);
        return (
          <CallRow
            key={`${call.shipId} ${call.kind} ${call.time}`}
            shipId={call.shipId}
            shipName={call.shipName}
            subtitle={getSubtitle(call)}
            when={{time, caption: day, source: call.source}}
          />
        );
      })}
    </CollapsibleListCard>
  );
};
