import {stubPorts} from '../test/stub-api/ports';
import {createStop} from '../test/stub-api/voyages';
import {buildItinerary, listUnloggedPortIds} from './itinerary';

const {miami, nassau, cozumel} = stubPorts;
const portsById = {
  [miami.id]: miami,
  [nassau.id]: nassau,
  [cozumel.id]: cozumel,
};
const cruise = {embarkPortId: miami.id, destinations: [nassau.id, cozumel.id]};
const embarkation = createStop(miami, null, '2026-07-10T20:00:00Z');

const listEntries = (sources: Partial<Parameters<typeof buildItinerary>[0]>) =>
  buildItinerary({cruise, stops: [], portsById, ...sources}).map(
    ({port, status}) => `${port.name} ${status}`,
  );

test('without stops the itinerary is the planned ports', () => {
  expect(listEntries({})).toEqual([
    'Miami planned',
    'Nassau planned',
    'Cozumel planned',
  ]);
});

test('the reported destination comes before the other planned ports', () => {
  const liveShip = {destinationPortId: cozumel.id, portId: null, eta: null};

  expect(listEntries({stops: [embarkation], liveShip})).toEqual([
    'Miami visited',
    'Cozumel next',
    'Nassau planned',
  ]);
});

test('the port that the ship is in is not its next port', () => {
  const liveShip = {destinationPortId: miami.id, portId: miami.id, eta: null};

  expect(listEntries({stops: [embarkation], liveShip})).not.toContain(
    'Miami next',
  );
});

test('unlogged ports leave out repeats and the ports that the user entered', () => {
  const stops = [miami, cozumel, nassau, cozumel, miami].map(port =>
    createStop(port, null, null),
  );

  expect(
    listUnloggedPortIds({...cruise, destinations: [nassau.id]}, stops),
  ).toEqual([cozumel.id]);
});
