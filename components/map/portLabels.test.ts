import {getCoordinateAtOffset} from '../../helpers/mercator';
import {layoutPortPins, thinPorts} from './portLabels';

const camera = {center: {lat: 20, lon: -80}, zoom: 6};

const createPort = (name: string, x: number, y: number) => ({
  id: name,
  name,
  ...getCoordinateAtOffset(camera, {x, y}),
});

test('a label goes above its pin', () => {
  const [pin] = layoutPortPins([createPort('Miami', 0, 0)], camera, {
    obstacles: [],
  });
  expect(pin?.labelOffset).toBeLessThan(0);
});

test('a label moves below its pin to avoid a ship above it', () => {
  const ship = {...getCoordinateAtOffset(camera, {x: 0, y: -20}), radius: 10};
  const [pin] = layoutPortPins([createPort('Miami', 0, 0)], camera, {
    obstacles: [ship],
  });
  expect(pin?.labelOffset).toBeGreaterThan(0);
});

test('labels of neighbouring ports go on opposite sides', () => {
  const pins = layoutPortPins(
    [createPort('Miami', 0, 0), createPort('Bimini', 25, 0)],
    camera,
    {obstacles: []},
  );
  expect(pins.map(({labelOffset}) => labelOffset)).toEqual([-16, 16]);
});

test('a port under an earlier pin has no label', () => {
  const pins = layoutPortPins(
    [createPort('Miami', 0, 0), createPort('Bimini', 2, 2)],
    camera,
    {obstacles: []},
  );
  expect(pins[1]?.labelOffset).toBeNull();
});

test('a label moves below its pin to avoid a line from above', () => {
  const port = createPort('Miami', 0, 0);
  const line = [getCoordinateAtOffset(camera, {x: 100, y: -100}), port];
  const [pin] = layoutPortPins([port], camera, {obstacles: [], lines: [line]});
  expect(pin?.labelOffset).toBeGreaterThan(0);
});

test('a label clears a cluster that covers its pin', () => {
  const port = createPort('Miami', 0, 0);
  const [pin] = layoutPortPins([port], camera, {
    obstacles: [{...port, radius: 17}],
  });
  expect(pin?.labelOffset).toBe(-28);
});

test('thinning drops a port that an earlier pin covers', () => {
  const ports = [
    createPort('Miami', 0, 0),
    createPort('Bimini', 2, 2),
    createPort('Nassau', 20, 0),
  ];
  expect(thinPorts(ports, camera).map(({name}) => name)).toEqual([
    'Miami',
    'Nassau',
  ]);
});
