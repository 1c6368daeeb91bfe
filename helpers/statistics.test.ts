import {createCruiseValues} from '../test/fakes/cruises';
import {stubPorts} from '../test/stub-api/ports';
import {computeStatistics} from './statistics';

const {miami, juneau, nassau} = stubPorts;
const portsById = {[miami.id]: miami, [juneau.id]: juneau, [nassau.id]: nassau};

const statistics = computeStatistics(
  [
    createCruiseValues({
      shipName: 'Noordam',
      line: 'Holland America',
      embarkPortId: miami.id,
      destinations: [nassau.id, juneau.id, miami.id],
    }),
    createCruiseValues({shipName: 'NOORDAM', destinations: [nassau.id]}),
  ],
  portsById,
);

test('sums the nights', () => {
  expect(statistics.nightCount).toBe(14);
});

test('counts a port once however often it was visited', () => {
  expect(statistics.portCount).toBe(3);
});

test('counts a country once per cruise', () => {
  expect(statistics.countries).toEqual([
    {name: nassau.country, cruiseCount: 2},
    {name: miami.country, cruiseCount: 1},
  ]);
});

test('counts a ship once however its name was typed', () => {
  expect(statistics.ships).toEqual([{name: 'Noordam', cruiseCount: 2}]);
});

test('counts no line for a cruise without one', () => {
  expect(statistics.lines).toHaveLength(1);
});
