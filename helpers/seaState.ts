/** The WMO sea state code: each name, and the wave height in metres up to which it applies. */
const SEA_STATES = [
  ['calm', 0.1],
  ['smooth', 0.5],
  ['slight', 1.25],
  ['moderate', 2.5],
  ['rough', 4],
  ['veryRough', 6],
  ['high', 9],
] as const;

type SeaState = (typeof SEA_STATES)[number][0] | 'veryHigh';

export const getSeaState = (waveM: number): SeaState =>
  SEA_STATES.find(([, maxWaveM]) => waveM <= maxWaveM)?.[0] ?? 'veryHigh';
