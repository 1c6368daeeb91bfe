import {select} from 'd3-selection';
import 'd3-transition';
import {
  type D3ZoomEvent,
  zoom,
  zoomIdentity,
  type ZoomTransform,
} from 'd3-zoom';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type Camera,
  getWorldSize,
  projectCoordinate,
  type Size,
  TILE_SIZE,
  unprojectPoint,
} from '../../../helpers/mercator';
import {type MapViewProps, MAX_MAP_ZOOM} from '../../../services/map';

const ANIMATION_DURATION_MS = 450;

type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;

const toTransform = (camera: Camera, {width, height}: Size) => {
  const {x, y} = projectCoordinate(camera.center);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(getWorldSize(camera.zoom))
    .translate(-x, -y);
};

const toCamera = (transform: ZoomTransform, {width, height}: Size): Camera => {
  const [x, y] = transform.invert([width / 2, height / 2]);
  return {
    center: unprojectPoint({x, y}),
    zoom: Math.log2(transform.k / TILE_SIZE),
  };
};

/** Binds pan, wheel and pinch to `elementRef` and returns the current camera. */
export const useZoomBehavior = (
  elementRef: RefObject<HTMLDivElement | null>,
  size: Size,
  {camera, isAnimated, isInteractive, onCameraIdle}: MapViewProps,
): Camera => {
  const [currentCamera, setCurrentCamera] = useState(camera);
  const hasMovedRef = useRef(false);
  const behavior = useMemo(() => zoom<HTMLDivElement, unknown>(), []);

  const handleZoom = useEffectEvent(({transform}: ZoomEvent) =>
    setCurrentCamera(toCamera(transform, size)),
  );
  const handleEnd = useEffectEvent(({transform}: ZoomEvent) =>
    onCameraIdle?.(toCamera(transform, size)),
  );

  useEffect(() => {
    if (!elementRef.current || !isInteractive) {
      return;
    }
    behavior
      .extent([
        [0, 0],
        [size.width, size.height],
      ])
      .scaleExtent([size.height, getWorldSize(MAX_MAP_ZOOM)])
      .translateExtent([
        [-Infinity, 0],
        [Infinity, 1],
      ])
      .clickDistance(4)
      .on('zoom', event => handleZoom(event))
      .on('end', event => handleEnd(event));
    const selection = select(elementRef.current).call(behavior);
    return () => {
      selection.on('.zoom', null);
    };
  }, [behavior, elementRef, isInteractive, size]);

  const moveCamera = useEffectEvent((target: Camera) => {
    if (!elementRef.current || !isInteractive) {
      return;
    }
    const selection = select(elementRef.current);
    const transform = toTransform(target, size);
    if (isAnimated && hasMovedRef.current) {
      selection
        .transition()
        .duration(ANIMATION_DURATION_MS)
        .call(behavior.transform, transform);
    } else {
      selection.call(behavior.transform, transform);
    }
    hasMovedRef.current = true;
  });

  useEffect(() => moveCamera(camera), [camera]);

  return isInteractive ? currentCamera : camera;
};
