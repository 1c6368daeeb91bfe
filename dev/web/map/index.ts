import type {MapRenderer} from '../../../services/map';
import {CanvasMapView} from './CanvasMapView';
import {DomShipMarker, DomViewMarker} from './markers';
import {SvgCircle, SvgPolyline} from './shapes';

export const canvasMap: MapRenderer = {
  MapView: CanvasMapView,
  ShipMarker: DomShipMarker,
  ViewMarker: DomViewMarker,
  Polyline: SvgPolyline,
  Circle: SvgCircle,
};
