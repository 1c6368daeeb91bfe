import type {Coordinate} from '../../helpers/geo';
import {type Camera, getScreenOffset, type Point} from '../../helpers/mercator';

export type MapPort = Coordinate & {id: string; name: string};

/** `labelOffset` is in points below the pin, or null if the label has no room. */
export type PortPin<Port> = {port: Port; labelOffset: number | null};

/** A marker or line vertex that labels avoid where they can. */
export type Obstacle = Coordinate & {radius: number};

type Box = Point & {halfWidth: number; halfHeight: number};

export const PORT_PIN_RADIUS = 6;
export const PORT_LABEL_HEIGHT = 16;
export const PORT_LABEL_MAX_WIDTH = 140;
const AVERAGE_CHARACTER_WIDTH = 7;
const LABEL_OFFSETS = [-16, 16, -28, 28];

const boxesOverlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

const countOverlaps = (box: Box, others: readonly Box[]): number =>
  others.filter(other => boxesOverlap(box, other)).length;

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

/** Lays out labels in the order of `ports`, so that no two of them overlap. */
export const layoutPortPins = <Port extends MapPort>(
  ports: readonly Port[],
  camera: Camera,
  obstacles: readonly Obstacle[],
): PortPin<Port>[] => {
  const obstacleBoxes = obstacles.map(obstacle =>
    createSquare(getScreenOffset(camera, obstacle), obstacle.radius),
  );
  const occupiedBoxes: Box[] = [];

  return ports.map(port => {
    const pin = createSquare(getScreenOffset(camera, port), PORT_PIN_RADIUS);
    if (countOverlaps(pin, occupiedBoxes) > 0) {
      return {port, labelOffset: null};
    }
    const [best] = LABEL_OFFSETS.map(offset => ({
      offset,
      box: createLabelBox(port.name, pin, offset),
    }))
      .filter(({box}) => countOverlaps(box, occupiedBoxes) === 0)
      .sort(
        (a, b) =>
          countOverlaps(a.box, obstacleBoxes) -
          countOverlaps(b.box, obstacleBoxes),
      );
    if (best) {
      occupiedBoxes.push(pin, best.box);
    }
    return {port, labelOffset: best?.offset ?? null};
  });
};
