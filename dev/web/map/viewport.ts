import {createContext, use} from 'react';
import type {Coordinate} from '../../../helpers/geo';
import {
  type Camera,
  getScreenOffset,
  type Point,
  type Size,
} from '../../../helpers/mercator';

export type Viewport = {camera: Camera; size: Size};

export const ViewportContext = createContext<Viewport | null>(null);

export const useViewport = (): Viewport => {
  const viewport = use(ViewportContext);
  if (!viewport) {
    throw new Error('Map markers and shapes must be children of MapView.');
  }
  return viewport;
};

export const getScreenPoint = (
  {camera, size}: Viewport,
  coordinate: Coordinate,
): Point => {
  const {x, y} = getScreenOffset(camera, coordinate);
  return {x: x + size.width / 2, y: y + size.height / 2};
};
