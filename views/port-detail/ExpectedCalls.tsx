import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {PortEvent} from '../../api/generated';
import {EmptyCard} from '../../components/EmptyCard';
import {InlineError} from '../../components/InlineError';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SkeletonList} from '../../components/Skeleton';
import {CallList} from './CallList';
import {messages} from './messages';

interface Props {
  /** Undefined while loading. */
  calls: PortEvent[] | undefined;
  /** The request failed, and `calls` holds only what the fleet cache knows. */
  isPartial: boolean;
  timeZone: string;
  onRetry: () => void;
}

export const ExpectedCalls = ({calls, isPartial, timeZone, onRetry}: Props) => {
  const {formatMessage} = useIntl();
  const [kind, setKind] = useState<PortEvent['kind']>('arrival');
  const shownCalls = calls?.filter(call => call.kind === kind);

  const renderCalls = () => {
    if (!shownCalls) {
      return <SkeletonList rowCount={2} />;
    }
    if (shownCalls.length > 0) {
      return <CallList calls={shownCalls} timeZone={timeZone} />;
    }
    return isPartial ? (
      <InlineError
        text={formatMessage(messages.callsUnavailable, {kind})}
        onRetry={onRetry}
      />
    ) : (
      <EmptyCard text={formatMessage(messages.noCalls, {kind})} />
    );
  };

  return (
    <Section
      title={formatMessage(messages.expected)}
      note={formatMessage(messages.portTime)}>
      <SegmentedControl
        label={formatMessage(messages.callKinds)}
        options={[
          {value: 'arrival', label: formatMessage(messages.arrivals)},
          {value: 'departure', label: formatMessage(messages.departures)},
        ]}
        value={kind}
        onChange={setKind}
      />
      {renderCalls()}
    </Section>
  );
};
