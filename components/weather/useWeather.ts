import {useGetWeatherQuery} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import {useIsScreenVisible} from '../navigation/useScreen';

const POLL_INTERVAL_MS = 10 * 60_000;
const CELLS_PER_DEGREE = 4;

/** Snaps to the server's grid, so that a moving ship causes a request per cell and not per fix. */
const roundToGrid = (degrees: number): number =>
  Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** The weather query for a point, polled while the calling screen is visible. */
export const useWeather = ({lat, lon}: Coordinate) => {
  const isVisible = useIsScreenVisible();
  return useGetWeatherQuery(
    {lat: roundToGrid(lat), lon: roundToGrid(lon)},
    {pollingInterval: isVisible ? POLL_INTERVAL_MS : 0, refetchOnFocus: true},
  );
};
