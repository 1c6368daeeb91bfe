import {createShipSearch} from './shipSearch';

const searchShips = createShipSearch(
  [
    'Enchanted Princess',
    'Pride of Hawaii',
    'Harmony of the Seas',
    'Le Lapérouse',
    'Carnival Panorama',
    'Noordam',
  ].map(name => ({name})),
);

const searchNames = (query: string) => searchShips(query).map(({name}) => name);

test('name prefixes rank above word prefixes, then other substrings', () => {
  expect(searchNames('ha')).toEqual([
    'Harmony of the Seas',
    'Pride of Hawaii',
    'Enchanted Princess',
  ]);
});

test('a one-character query matches nothing', () => {
  expect(searchNames(' h ')).toEqual([]);
});

test.each([
  ['harmny', 'Harmony of the Seas'],
  ['hramony', 'Harmony of the Seas'],
  ['nordam', 'Noordam'],
  ['enchanted princes s', 'Enchanted Princess'],
])('the misspelling %s finds %s first', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test('accents and case are ignored', () => {
  expect(searchNames('LAPER')).toEqual(['Le Lapérouse']);
});

test.each(['zq', '100%', '.*', 'xylophone'])('%s matches nothing', query => {
  expect(searchNames(query)).toEqual([]);
});
