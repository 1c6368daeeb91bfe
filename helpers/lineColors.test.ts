import {getLineColorName, getShipColorName} from './lineColors';

const NOW = Date.parse('2027-01-10T12:00:00Z');

test('a ship with a recent fix has the colour of its line', () => {
  const ship = {line: 'Carnival', updatedAt: '2027-01-10T11:59:00Z'};
  expect(getShipColorName(ship, NOW)).toBe('red');
});

test('a ship with a fix over 30 minutes old is grey', () => {
  const ship = {line: 'Carnival', updatedAt: '2027-01-10T11:29:00Z'};
  expect(getShipColorName(ship, NOW)).toBe('stale');
});

test('unlisted lines are spread over the palette, grey excluded', () => {
  const lines = Array.from({length: 100}, (_, index) => `Line ${index}`);
  const colorNames = new Set(lines.map(getLineColorName));
  expect(colorNames.size).toBe(10);
  expect(colorNames).not.toContain('stale');
});
