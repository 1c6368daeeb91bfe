import type {CSSProperties} from 'react';
import {SHIP_COLORS} from '../../../helpers/lineColors';
import {
  SHIP_MARKER,
  SHIP_OUTLINE,
  SHIP_SHAPES,
} from '../../../helpers/shipShapes';
import type {ShipMarkerProps, ViewMarkerProps} from '../../../services/map';
import {getScreenPoint, useViewport} from './viewport';

export const DomViewMarker = ({
  lat,
  lon,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: Omit<ViewMarkerProps, 'snapshotKey'>) => {
  const {x, y} = getScreenPoint(useViewport(), {lat, lon});
  const style: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    width: 'max-content',
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
    // Marker text does not scale on phones either.
    textSizeAdjust: '100%',
    zIndex,
    transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`,
  };
  return onPress ? (
    <button
      type="button"
      aria-label={accessibilityLabel}
      style={style}
      onClick={onPress}>
      {children}
    </button>
  ) : (
    <div role="img" aria-label={accessibilityLabel} style={style}>
      {children}
    </div>
  );
};

export const DomShipMarker = ({
  shape,
  colorName,
  rotationDeg,
  isSelected,
  ...markerProps
}: ShipMarkerProps) => {
  const {size, selectedScale, haloOpacity} = SHIP_MARKER;
  const radius = size / 2;
  const color = SHIP_COLORS[colorName];
  return (
    <DomViewMarker {...markerProps}>
      <svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        {isSelected && <circle r={radius} fill={color} opacity={haloOpacity} />}
        <path
          d={SHIP_SHAPES[shape]}
          transform={`rotate(${rotationDeg}) scale(${isSelected ? selectedScale : 1})`}
          fill={color}
          stroke={SHIP_OUTLINE.color}
          strokeWidth={SHIP_OUTLINE.width}
          strokeLinejoin="round"
        />
      </svg>
    </DomViewMarker>
  );
};
