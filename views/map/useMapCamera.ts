import {useCallback, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Coordinate} from '../../helpers/geo';
import {
  type Camera,
  centerCamera,
  fitCamera,
  type Insets,
  type Size,
} from '../../helpers/mercator';

/** The North Atlantic, shown until there are ships to fit. */
const DEFAULT_CAMERA: Camera = {center: {lat: 28, lon: -50}, zoom: 2.5};

const CONTROLS_HEIGHT = 110;
const FIT_MARGIN = 44;
const MIN_FOCUS_ZOOM = 5;

type FitOptions = {maxZoom: number; bottomInset?: number};

/**
 * `target` is where the map was last told to go, and `current` is where it is.
 * The functions keep their identity while the map pans.
 */
export const useMapCamera = (size: Size) => {
  const topInset = useSafeAreaInsets().top + CONTROLS_HEIGHT;
  const [cameras, setCameras] = useState({
    target: DEFAULT_CAMERA,
    current: DEFAULT_CAMERA,
  });

  const setCurrent = useCallback(
    (current: Camera) => setCameras(({target}) => ({target, current})),
    [],
  );

  const fitPoints = useCallback(
    (points: Coordinate[], {maxZoom, bottomInset = 0}: FitOptions) => {
      const insets: Insets = {
        top: topInset + FIT_MARGIN / 2,
        right: FIT_MARGIN,
        bottom: bottomInset + FIT_MARGIN / 2,
        left: FIT_MARGIN,
      };
      const target = fitCamera(points, {size, insets, maxZoom});
      if (target) {
        setCameras({target, current: target});
      }
    },
    [size, topInset],
  );

  const focusPoint = useCallback(
    (center: Coordinate, bottomInset: number) =>
      setCameras(({current}) => {
        const zoom = Math.max(current.zoom, MIN_FOCUS_ZOOM);
        const target = centerCamera(
          {center, zoom},
          {top: topInset, right: 0, bottom: bottomInset, left: 0},
        );
        return {target, current: target};
      }),
    [topInset],
  );

  return {...cameras, setCurrent, fitPoints, focusPoint};
};
