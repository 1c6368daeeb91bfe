import {createPort, stubPorts} from '../test/stub-api/ports';
import {createPortIndex, searchPorts, sortByShipCount} from './portSearch';

const index = createPortIndex([
  ...Object.values(stubPorts),
  createPort({id: 'CASYD', name: 'Sydney', country: 'Canada', cruiseTier: 1}),
  createPort({id: 'WPI-1', name: 'Malabo', country: 'Guinea', cruiseTier: 0}),
  createPort({id: 'NOFLA', name: 'Flåm', country: 'Norway', cruiseTier: 2}),
]);

const searchIds = (query: string) =>
  searchPorts(index, query).map(port => port.id);

test.each([
  ['malaga', 'ESAGP'],
  ['kusadasi', 'TRKUS'],
  ['KUŞADASI', 'TRKUS'],
  ['flam', 'NOFLA'],
  ['st thomas', 'VICHA'],
  ['Saint Thomas', 'VICHA'],
  ['saint', 'VICHA'],
  ['sydney canada', 'CASYD'],
  ['norway', 'NOFLA'],
  ['usmia', 'USMIA'],
  ['zume', 'MXCZM'],
])('"%s" finds only %s', (query, id) => {
  expect(searchIds(query)).toEqual([id]);
});

test.each(['100%', '.*z', '[zq'])('"%s" is only text', query => {
  expect(searchIds(query)).toEqual([]);
});

test('a cruise port comes before another port with the same prefix', () => {
  expect(searchIds('mala')).toEqual(['ESAGP', 'WPI-1']);
});

test('a name that starts with the query comes before one that contains it', () => {
  expect(searchIds('mal')).toEqual(['ESAGP', 'WPI-1', 'VICHA']);
});

test('a name comes before the alias of a busier port', () => {
  const ports = [
    createPort({name: 'Cozumel', aliases: ['San Miguel'], cruiseTier: 3}),
    createPort({name: 'Santos', cruiseTier: 1}),
  ];

  expect(searchPorts(createPortIndex(ports), 'san')[0]?.name).toBe('Santos');
});

test('a blank query lists every port', () => {
  expect(searchIds('  ')).toHaveLength(index.length);
});

test('the busiest cruise ports come first', () => {
  const shipCounts = new Map([
    ['NOFLA', 1],
    ['ESAGP', 4],
    ['WPI-1', 9],
  ]);

  const ids = sortByShipCount(index, shipCounts).map(({port}) => port.id);

  expect(ids.slice(0, 3)).toEqual(['ESAGP', 'NOFLA', 'VICHA']);
});
