import {createContext, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {type MapPressEvent, PROVIDER_GOOGLE} from 'react-native-maps';

import {type Camera, getMetresPerPoint} from '../../helpers/mercator';
import {type MapViewProps, MAX_MAP_ZOOM} from '../../services/map';
import {createMapStyle} from './createMapStyle';
import {fromLatLng, toLatLng} from './latLng';

const ANIMATION_DURATION_MS = 450;
const PADDING_DELAY_MS = ANIMATION_DURATION_MS + 150;

export const MetresPerPointContext = createContext(1);

const toGoogleCamera = ({center, zoom}: Camera) => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

/** Lifts Google's logo, which its terms require to stay visible. */
const useLogoPadding = (coveredHeight: number) => {
  const [inset, setInset] = useState(coveredHeight);
  useEffect(() => {
    // A padding change cancels a running camera animation on Android.
    const timer = setTimeout(setInset, PADDING_DELAY_MS, coveredHeight);
    return () => clearTimeout(timer);
  }, [coveredHeight]);
  // Equal padding at the top keeps the camera's centre at the centre of the view.
  return {top: inset, right: 0, bottom: inset, left: 0};
};

export const GoogleMapView = ({
  camera,
  isAnimated,
  isInteractive,
  colors,
  accessibilityLabel,
  coveredHeight = 0,
  onCameraIdle,
  onPress,
  onTilesLoad,
  children,
}: MapViewProps) => {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [idleCamera, setIdleCamera] = useState(camera);
  const mapPadding = useLogoPadding(coveredHeight);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (isAnimated) {
      mapRef.current?.animateCamera(toGoogleCamera(camera), {
        duration: ANIMATION_DURATION_MS,
      });
    } else {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    }
  }, [camera, isAnimated, isReady]);

  const reportCamera = async () => {
    const googleCamera = await mapRef.current?.getCamera();
    if (googleCamera?.zoom !== undefined) {
      const current = {
        center: fromLatLng(googleCamera.center),
        zoom: googleCamera.zoom,
      };
      setIdleCamera(current);
      onCameraIdle?.(current);
    }
  };

  const handlePress = ({nativeEvent}: MapPressEvent) => {
    // Android also reports marker taps as map taps.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  };

  return (
    <MetresPerPointContext value={getMetresPerPoint(idleCamera)}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={mapStyle}
        initialCamera={toGoogleCamera(camera)}
        mapPadding={mapPadding}
        maxZoomLevel={MAX_MAP_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // Marker rotation is relative to the screen on iOS, so north stays up.
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsIndoors={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={onTilesLoad}
        onRegionChangeComplete={reportCamera}
        onPress={handlePress}>
        {children}
      </MapView>
    </MetresPerPointContext>
  );
};
