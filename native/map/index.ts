import type {MapRenderer} from '../../services/map';
import {GoogleMapView} from './GoogleMapView';
import {GoogleShipMarker, GoogleViewMarker} from './markers';
import {GoogleCircle, GooglePolyline} from './shapes';

export const googleMap: MapRenderer = {
  MapView: GoogleMapView,
  ShipMarker: GoogleShipMarker,
  ViewMarker: GoogleViewMarker,
  Polyline: GooglePolyline,
  Circle: GoogleCircle,
};
