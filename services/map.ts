import type {ComponentType, ReactNode} from 'react';
import type {Coordinate} from '../helpers/geo';
import type {ShipColorName} from '../helpers/lineColors';
import type {Camera} from '../helpers/mercator';
import type {ShipShape} from '../helpers/shipShapes';

export const MAX_MAP_ZOOM = 16;

export type MapColors = {
  water: string;
  land: string;
  border: string;
  label: string;
};

export type MapViewProps = {
  /** The map starts here, and moves whenever it receives a different object. */
  camera: Camera;
  /** Whether a change of `camera` is animated. */
  isAnimated: boolean;
  /** Whether the user can pan, zoom and tap. The map never rotates or tilts. */
  isInteractive: boolean;
  colors: MapColors;
  accessibilityLabel: string;
  /** The height that a sheet covers at the bottom. The provider's logo stays above it. */
  coveredHeight?: number;
  /** Called when a gesture or an animation ends. */
  onCameraIdle?: (camera: Camera) => void;
  /** Called for a tap that hits no marker. */
  onPress?: (coordinate: Coordinate) => void;
  /** Called once the base map has been drawn. */
  onTilesLoad?: () => void;
  children?: ReactNode;
};

type MarkerProps = Coordinate & {
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type ShipMarkerProps = MarkerProps & {
  shape: ShipShape;
  colorName: ShipColorName;
  rotationDeg: number;
  isSelected: boolean;
};

export type ViewMarkerProps = MarkerProps & {
  /** Phones draw a snapshot of `children`, and retake it when this changes. */
  snapshotKey: string;
  children: ReactNode;
};

export type PolylineProps = {
  /** Consecutive points are joined the short way round the globe. */
  points: readonly Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
};

export type CircleProps = {
  center: Coordinate;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
};

/**
 * Draws a map that fills its parent. The other components are children of
 * `MapView`; markers are centred on their coordinate.
 */
export type MapRenderer = {
  MapView: ComponentType<MapViewProps>;
  ShipMarker: ComponentType<ShipMarkerProps>;
  ViewMarker: ComponentType<ViewMarkerProps>;
  Polyline: ComponentType<PolylineProps>;
  Circle: ComponentType<CircleProps>;
};
