import {createCruiseUrl, CRUISES_URL, parseCruiseUrl} from './cruiseLinks';

test('a cruise URL parses to its cruise id', () => {
  expect(parseCruiseUrl(createCruiseUrl('0a-1b'))).toEqual({cruiseId: '0a-1b'});
});

test('the My Cruises URL has no cruise id', () => {
  expect(parseCruiseUrl(CRUISES_URL)).toEqual({cruiseId: null});
});

test.each([
  '',
  'wakeline://ships/1',
  'wakeline://cruises/a/b',
  'https://cruises',
])('%j is not a cruise URL', url => {
  expect(parseCruiseUrl(url)).toBeNull();
});
