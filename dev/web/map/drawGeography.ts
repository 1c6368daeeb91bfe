import {
  getWorldSize,
  type Point,
  projectCoordinate,
  type Size,
} from '../../../helpers/mercator';
import type {MapColors} from '../../../services/map';
import type {Geography, Outline} from './geography';
import type {Viewport} from './viewport';

const MIN_SEGMENT_LENGTH = 0.8;
const CLIP_MARGIN = 600;
const WORLD_COPY_OFFSETS = [-1, 0, 1];

type Projection = {origin: Point; scale: number; size: Size};

const clampToLength = (value: number, length: number) =>
  Math.max(-CLIP_MARGIN, Math.min(length + CLIP_MARGIN, value));

const isVisible = ({min, max}: Outline, {origin, scale, size}: Projection) =>
  max.x >= origin.x &&
  max.y >= origin.y &&
  min.x <= origin.x + size.width / scale &&
  min.y <= origin.y + size.height / scale;

/**
 * Appends `outline` as curves through its segments' midpoints, which keeps
 * coasts smooth at port level. Off-screen vertices collapse onto the clip
 * margin and are then skipped along with the sub-pixel ones.
 */
const traceOutline = (
  path: Path2D,
  {points}: Outline,
  {origin, scale, size}: Projection,
) => {
  let previous: Point | undefined;
  for (const point of points) {
    const x = clampToLength((point.x - origin.x) * scale, size.width);
    const y = clampToLength((point.y - origin.y) * scale, size.height);
    if (!previous) {
      path.moveTo(x, y);
      previous = {x, y};
    } else if (
      Math.abs(x - previous.x) + Math.abs(y - previous.y) >=
      MIN_SEGMENT_LENGTH
    ) {
      path.quadraticCurveTo(
        previous.x,
        previous.y,
        (previous.x + x) / 2,
        (previous.y + y) / 2,
      );
      previous = {x, y};
    }
  }
  if (previous) {
    path.lineTo(previous.x, previous.y);
  }
};

const createPath = (outlines: Outline[], {camera, size}: Viewport): Path2D => {
  const path = new Path2D();
  const scale = getWorldSize(camera.zoom);
  const center = projectCoordinate(camera.center);
  for (const offset of WORLD_COPY_OFFSETS) {
    const origin = {
      x: center.x + offset - size.width / 2 / scale,
      y: center.y - size.height / 2 / scale,
    };
    const projection = {origin, scale, size};
    outlines
      .filter(outline => isVisible(outline, projection))
      .forEach(outline => traceOutline(path, outline, projection));
  }
  return path;
};

export const drawGeography = (
  canvas: HTMLCanvasElement,
  geography: Geography,
  viewport: Viewport,
  colors: MapColors,
) => {
  canvas.width = viewport.size.width * devicePixelRatio;
  canvas.height = viewport.size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) {
    return;
  }
  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = colors.land;
  context.fill(createPath(geography.coasts, viewport));
  context.strokeStyle = colors.border;
  context.stroke(createPath(geography.borders, viewport));
};
