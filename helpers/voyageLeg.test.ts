import type {PortCall, Ship} from '../api/generated';
import {stubPorts} from '../test/stub-api/ports';
import {createCall, createShip, getMinutesAgo} from '../test/stub-api/ships';
import {getVoyageLeg} from './voyageLeg';

const {miami, nassau} = stubPorts;
const leftMiami = createCall('departure', miami, 600);

const getLeg = (overrides: Partial<Ship>, calls: PortCall[] = [leftMiami]) =>
  getVoyageLeg({
    ship: createShip(overrides),
    calls,
    getPort: portId => Object.values(stubPorts).find(({id}) => id === portId),
    now: Date.now(),
  });

test('a ship at sea comes from its last departure', () => {
  expect(getLeg({}).origin).toMatchObject({
    name: 'Miami',
    isInPort: false,
    time: leftMiami.time,
  });
});

test('the distance to go is measured to the destination port', () => {
  expect(getLeg({}).distanceToGoNm).toBeCloseTo(279, 0);
});

test('progress is the sailed share of the leg', () => {
  expect(getLeg({}).progress).toBeCloseTo(0.43, 2);
});

test('a docked ship has made no progress', () => {
  expect(getLeg({portId: miami.id}, []).progress).toBe(0);
});

test('a stay with no recorded arrival does not use the previous call', () => {
  expect(getLeg({portId: nassau.id}).origin).toMatchObject({
    name: 'Nassau',
    isInPort: true,
    time: null,
  });
});

test('a ship in its destination port has no destination', () => {
  expect(getLeg({portId: 'MXCZM'}).destination).toBeNull();
});

test('an unresolved destination keeps its text and has no distance', () => {
  expect(
    getLeg({destination: 'US HUB', destinationPortId: null}),
  ).toMatchObject({destination: {name: 'US HUB'}, distanceToGoNm: null});
});

test('an ETA over an hour in the past is dropped', () => {
  expect(getLeg({eta: getMinutesAgo(61)}).destination?.eta).toBeNull();
});

test('a ship with no calls has no progress', () => {
  expect(getLeg({}, []).progress).toBeNull();
});
