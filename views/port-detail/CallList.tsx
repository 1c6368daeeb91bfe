import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {PortEvent} from '../../api/generated';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCalls = isExpanded ? calls : calls.slice(0, COLLAPSED_ROW_COUNT);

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
    <ListCard>
      {shownCalls.map(call => {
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
      {shownCalls.length < calls.length && (
        <Button
          variant="plain"
          label={formatMessage(messages.showAll, {count: calls.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
};
