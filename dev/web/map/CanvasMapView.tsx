import {
  type CSSProperties,
  type MouseEvent,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {getCoordinateAtOffset, type Size} from '../../../helpers/mercator';
import type {MapViewProps} from '../../../services/map';
import {drawGeography} from './drawGeography';
import {type Geography, getAtlasUrl, loadGeography} from './geography';
import {useZoomBehavior} from './useZoomBehavior';
import {ViewportContext} from './viewport';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

const useGeography = (zoom: number, onLoad?: () => void) => {
  const [geography, setGeography] = useState<Geography>();
  const [settledUrl, setSettledUrl] = useState<string>();
  const url = getAtlasUrl(zoom);
  const handleLoad = useEffectEvent((loaded: Geography) => {
    setGeography(loaded);
    onLoad?.();
  });
  useEffect(() => {
    let isCurrent = true;
    loadGeography(url)
      .then(
        loaded => isCurrent && handleLoad(loaded),
        error => console.warn(`Loading ${url} failed: ${error}`),
      )
      .finally(() => isCurrent && setSettledUrl(url));
    return () => {
      isCurrent = false;
    };
  }, [url]);
  return {geography, isLoading: settledUrl !== url};
};

const SizedMap = ({size, ...props}: MapViewProps & {size: Size}) => {
  const {colors, accessibilityLabel, onPress, onTilesLoad, children} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const camera = useZoomBehavior(containerRef, size, props);
  const viewport = useMemo(() => ({camera, size}), [camera, size]);
  const {geography, isLoading} = useGeography(camera.zoom, onTilesLoad);

  useLayoutEffect(() => {
    if (canvasRef.current && geography) {
      drawGeography(canvasRef.current, geography, viewport, colors);
    }
  }, [colors, geography, viewport]);

  const handleClick = ({nativeEvent: {offsetX, offsetY}}: MouseEvent) =>
    onPress?.(
      getCoordinateAtOffset(camera, {
        x: offsetX - size.width / 2,
        y: offsetY - size.height / 2,
      }),
    );

  const style: CSSProperties = {
    ...FILL_STYLE,
    overflow: 'clip',
    isolation: 'isolate',
    background: colors.water,
  };
  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={style}>
      <canvas ref={canvasRef} style={FILL_STYLE} onClick={handleClick} />
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </div>
  );
};

/** Draws Natural Earth coastlines on a canvas, with no network access. */
export const CanvasMapView = (props: MapViewProps) => {
  const [size, setSize] = useState<Size>();
  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden screen reports a zero size, which would discard the camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  };
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
};
