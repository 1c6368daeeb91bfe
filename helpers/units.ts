export interface Units {
  temperature: 'celsius' | 'fahrenheit';
  length: 'metres' | 'feet';
  clock: '12h' | '24h';
}

const FEET_PER_METRE = 3.28084;

export const convertTemperature = (
  celsius: number,
  unit: Units['temperature'],
): number => (unit === 'celsius' ? celsius : celsius * 1.8 + 32);

export const convertLength = (metres: number, unit: Units['length']): number =>
  unit === 'metres' ? metres : metres * FEET_PER_METRE;
