import {useIntl} from 'react-intl';
import {ErrorState} from '../../components/ErrorState';
import {useFavouriteButton} from '../../components/favourites/useFavourite';
import {useTopBar} from '../../components/navigation/useTopBar';
import {ScrollContent} from '../../components/Screen';
import {Section} from '../../components/Section';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {WeatherCard} from '../../components/weather/WeatherCard';
import type {Port} from '../../store/ports';
import {CallList} from './CallList';
import {DockedShips} from './DockedShips';
import {ExpectedCalls} from './ExpectedCalls';
import {messages} from './messages';
import {PortSummary} from './PortSummary';
import {usePortCalls} from './usePortCalls';
import {Webcams} from './Webcams';

export const PortOverview = ({port}: {port: Port}) => {
  const {id, name, timeZone, lat, lon} = port;
  const {formatMessage} = useIntl();
  const calls = usePortCalls(id);
  const pullToRefresh = usePullToRefresh(calls.refresh, calls.isFetching);
  const starButton = useFavouriteButton({kind: 'port', refId: id, name});
  useTopBar({title: name, rightButtons: [starButton]});

  return (
    <ScrollContent {...pullToRefresh}>
      <FleetBanner error={calls.error} />
      <PortSummary port={port} dockedShips={calls.dockedShips} />
      {calls.hasNothingToShow ? (
        <ErrorState error={calls.error} onRetry={calls.refresh} />
      ) : (
        <>
          <DockedShips ships={calls.docked} timeZone={timeZone} />
          <ExpectedCalls
            calls={calls.expected}
            isPartial={calls.isPartial}
            timeZone={timeZone}
            onRetry={calls.refresh}
          />
        </>
      )}
      <Webcams portId={id} />
      <WeatherCard
        lat={lat}
        lon={lon}
        title={formatMessage(messages.weather)}
      />
      {!!calls.recent?.length && (
        <Section
          title={formatMessage(messages.recent)}
          note={formatMessage(messages.portTime)}>
          <CallList calls={calls.recent} timeZone={timeZone} />
        </Section>
      )}
    </ScrollContent>
  );
};
