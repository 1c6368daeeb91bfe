import type {Ship} from '../../api/generated';
import {intl} from '../../i18n/intl';
import {createShip} from '../../test/stub-api/ships';
import {formatActivity, formatLineAndAge} from './shipText';

const NOW = Date.parse('2027-01-10T12:00:00Z');

test.each([
  ['2027-01-10T11:59:30Z', 'updated just now'],
  ['2027-01-10T11:30:00Z', 'updated 30 min ago'],
  ['2027-01-10T11:29:00Z', 'Last seen 31 min ago'],
  ['2027-01-10T09:00:00Z', 'Last seen 3 h ago'],
  ['2027-01-09T09:00:00Z', 'Last seen 1 day ago'],
  ['2023-07-16T09:00:00Z', 'Last seen 3 years ago'],
  [null, 'No position yet'],
])('a fix at %s reads "%s"', (updatedAt, expected) => {
  expect(formatLineAndAge(intl, createShip({updatedAt}), NOW)).toBe(
    `Royal Caribbean · ${expected}`,
  );
});

test.each<[Partial<Ship>, string | undefined, string]>([
  [{}, undefined, 'To Cozumel'],
  [{status: 'docked'}, 'Nassau', 'Docked in Nassau'],
  [{status: 'anchored'}, 'Nassau', 'Anchored off Nassau'],
  [{status: 'anchored'}, undefined, 'Anchored'],
  [{destination: null}, undefined, 'Underway · 19.4 kn'],
  [{destination: null, speedKn: null}, undefined, 'Underway'],
])('%j in port %s reads "%s"', (overrides, portName, expected) => {
  expect(formatActivity(intl, createShip(overrides), portName)).toBe(expected);
});
