import {useIntl} from 'react-intl';
import {InlineError} from '../../components/InlineError';
import type {FleetRefresh} from '../../components/ships/useFleetRefresh';
import {SkeletonList} from '../../components/Skeleton';
import {messages} from './messages';

/** Shown instead of ships until the fleet has been downloaded once. */
export const FleetPlaceholder = ({fleet}: {fleet: FleetRefresh}) => {
  const {formatMessage} = useIntl();
  return fleet.error && !fleet.isRefreshing ? (
    <InlineError
      text={formatMessage(messages.fleetError)}
      onRetry={fleet.refresh}
    />
  ) : (
    <SkeletonList rowCount={2} />
  );
};
