import {normalizeText} from './normalizeText';

test.each([
  ['Málaga', 'malaga'],
  ['Kuşadası', 'kusadasi'],
  ['Tromsø', 'tromso'],
  [' St. John’s ', 'st johns'],
  ['100%', '100%'],
  ['飛鳥II', '飛鳥ii'],
])('%s is normalised to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
