import {getSeaState} from './seaState';

test.each([
  [0, 'calm'],
  [1.25, 'slight'],
  [1.3, 'moderate'],
  [12, 'veryHigh'],
])('waves of %d m are a %s sea', (waveM, seaState) => {
  expect(getSeaState(waveM)).toBe(seaState);
});
