import type {CSSProperties} from 'react';
import {unwrapTrack} from '../../../helpers/geo';
import {
  getMetresPerPoint,
  getWorldSize,
  projectCoordinate,
} from '../../../helpers/mercator';
import type {CircleProps, PolylineProps} from '../../../services/map';
import {getScreenPoint, useViewport} from './viewport';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export const SvgPolyline = ({
  points,
  color,
  width,
  isDotted,
}: PolylineProps) => {
  const {camera, size} = useViewport();
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinate(camera.center);
  // Unwrapping from the camera's centre selects the nearest copy of the world.
  const screenPoints = unwrapTrack([camera.center, ...points])
    .slice(1)
    .map(projectCoordinate)
    .map(({x, y}) => [
      (x - center.x) * worldSize + size.width / 2,
      (y - center.y) * worldSize + size.height / 2,
    ]);
  return (
    <svg style={OVERLAY_STYLE} aria-hidden>
      <polyline
        points={screenPoints.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDotted ? '0.5 6' : undefined}
      />
    </svg>
  );
};

export const SvgCircle = ({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: CircleProps) => {
  const viewport = useViewport();
  const {x, y} = getScreenPoint(viewport, center);
  const radius =
    radiusM / getMetresPerPoint({center, zoom: viewport.camera.zoom});
  return (
    <svg style={OVERLAY_STYLE} aria-hidden>
      <circle
        cx={x}
        cy={y}
        r={radius}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={1.5}
      />
    </svg>
  );
};
