import {memo} from 'react';
import type {Coordinate} from '../../helpers/geo';
import {useServices} from '../../services/useServices';
import {useTheme} from '../../theme/useTheme';

const LINE_WIDTH = 2.5;

export type Route = {
  /** Sailed, oldest point first. Drawn solid. */
  track?: readonly Coordinate[];
  /** Still to sail. Drawn dotted. */
  plannedRoute?: readonly Coordinate[];
};

export const RouteLines = memo(({track = [], plannedRoute = []}: Route) => {
  const {Polyline} = useServices().map;
  const color = useTheme().colors.primary;
  return (
    <>
      {track.length > 1 && (
        <Polyline points={track} color={color} width={LINE_WIDTH} />
      )}
      {plannedRoute.length > 1 && (
        <Polyline
          points={plannedRoute}
          color={color}
          width={LINE_WIDTH}
          isDotted
        />
      )}
    </>
  );
});
