import type {Coordinate} from '../../helpers/geo';
import {type Camera, getScreenOffset, type Point} from '../../helpers/mercator';

export type MapPort = Coordinate & {id: string; name: string};

/** `labelOffset` is in points below the pin, or null if the label has no room. */
export type PortPin<Port> = {port: Port; labelOffset: number | null};

type LabelConstraints = {
  /** Markers that a label must not touch. */
  obstacles: readonly (Coordinate & {radius: number})[];
  /** Lines that a label avoids where it can. */
  lines?: readonly (readonly Coordinate[])[];
};

type Box = Point & {halfWidth: number; halfHeight: number};

export const PORT_PIN_RADIUS = 6;
export const PORT_LABEL_HEIGHT = 16;
export const PORT_LABEL_MAX_WIDTH = 140;
const AVERAGE_CHARACTER_WIDTH = 7;
const NEAR_OFFSETS = [-16, 16];
const FAR_OFFSETS = [-28, 28];
const LINE_SAMPLE_SPACING = 6;

export const createObstacles = (markers: Coordinate[], radius: number) =>
  markers.map(({lat, lon}) => ({lat, lon, radius}));

const hasOverlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

const countOverlaps = (box: Box, others: readonly Box[]): number =>
  others.filter(other => hasOverlap(box, other)).length;

const createSquare = (center: Point, radius: number): Box => ({
  ...center,
  halfWidth: radius,
  halfHeight: radius,
});

const createLabelBox = (name: string, pin: Point, offset: number): Box => ({
  x: pin.x,
  y: pin.y + offset,
  halfWidth:
    Math.min(PORT_LABEL_MAX_WIDTH, name.length * AVERAGE_CHARACTER_WIDTH) / 2,
  halfHeight: PORT_LABEL_HEIGHT / 2,
});

/** Returns points along `line`, about `LINE_SAMPLE_SPACING` apart on screen. */
const sampleLine = (line: readonly Coordinate[], camera: Camera): Box[] => {
  const vertices = line.map(vertex => getScreenOffset(camera, vertex));
  return vertices.flatMap((end, index) => {
    const start = vertices[index - 1] ?? end;
    const delta = {x: end.x - start.x, y: end.y - start.y};
    const length = Math.ceil(
      Math.hypot(delta.x, delta.y) / LINE_SAMPLE_SPACING,
    );
    return Array.from({length}, (_, step) =>
      createSquare(
        {
          x: start.x + (delta.x * step) / length,
          y: start.y + (delta.y * step) / length,
        },
        1,
      ),
    );
  });
};

/** Keeps the first of the ports whose pins would cover each other. */
export const thinPorts = <Port extends MapPort>(
  ports: readonly Port[],
  camera: Camera,
): Port[] => {
  const pins: Box[] = [];
  return ports.filter(port => {
    const pin = createSquare(
      getScreenOffset(camera, port),
      PORT_PIN_RADIUS / 2,
    );
    const isClear = countOverlaps(pin, pins) === 0;
    if (isClear) {
      pins.push(pin);
    }
    return isClear;
  });
};

/** Lays out labels in the order of `ports`, so that no two of them overlap. */
export const layoutPortPins = <Port extends MapPort>(
  ports: readonly Port[],
  camera: Camera,
  {obstacles, lines = []}: LabelConstraints,
): PortPin<Port>[] => {
  const markerBoxes = obstacles.map(obstacle =>
    createSquare(getScreenOffset(camera, obstacle), obstacle.radius),
  );
  const lineBoxes = lines.flatMap(line => sampleLine(line, camera));
  const portBoxes: Box[] = [];

  return ports.map(port => {
    const pin = createSquare(getScreenOffset(camera, port), PORT_PIN_RADIUS);
    if (countOverlaps(pin, portBoxes) > 0) {
      return {port, labelOffset: null};
    }
    const isCovered = countOverlaps(pin, markerBoxes) > 0;
    const offsets = [...NEAR_OFFSETS, ...(isCovered ? FAR_OFFSETS : [])];
    const [best] = offsets
      .map(offset => ({offset, box: createLabelBox(port.name, pin, offset)}))
      .filter(
        ({box}) =>
          countOverlaps(box, portBoxes) + countOverlaps(box, markerBoxes) === 0,
      )
      .sort(
        (a, b) =>
          countOverlaps(a.box, lineBoxes) - countOverlaps(b.box, lineBoxes),
      );
    if (best) {
      portBoxes.push(pin, best.box);
    }
    return {port, labelOffset: best?.offset ?? null};
  });
};
