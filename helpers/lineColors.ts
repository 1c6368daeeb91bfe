import {isStale} from './staleness';

/** After a change, regenerate the marker images with `npm run generate:markers`. */
export const SHIP_COLORS = {
  blue: '#1F5FD1',
  red: '#E03C3C',
  teal: '#12A5A0',
  violet: '#6B4FD8',
  amber: '#E59A12',
  sky: '#2B9BE0',
  green: '#3C9A3F',
  pink: '#D6409F',
  orange: '#EE6C1F',
  brown: '#9A6240',
  stale: '#98A4B1',
} as const;

export type ShipColorName = keyof typeof SHIP_COLORS;

/** The largest fleets have fixed colours, so that they differ from each other. */
const MAJOR_LINE_COLORS = new Map<string, ShipColorName>([
  ['Royal Caribbean', 'blue'],
  ['Carnival', 'red'],
  ['Norwegian', 'teal'],
  ['MSC', 'violet'],
  ['Disney', 'amber'],
  ['Princess', 'sky'],
  ['Celebrity', 'green'],
  ['AIDA', 'pink'],
  ['Holland America', 'orange'],
  ['Viking', 'brown'],
  ['Costa', 'amber'],
]);

const PALETTE = [...new Set(MAJOR_LINE_COLORS.values())];

const hashText = (text: string): number =>
  [...text].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 9973, 0);

/** Returns the same palette colour for `line` on every device. */
export const getLineColorName = (line: string): ShipColorName =>
  MAJOR_LINE_COLORS.get(line) ??
  PALETTE[hashText(line) % PALETTE.length] ??
  'blue';

/** Returns the line's colour, or grey if the position is stale or missing. */
export const getShipColorName = (
  ship: {line: string; updatedAt: string | null},
  now: Date | number,
): ShipColorName =>
  isStale(ship, now) ? 'stale' : getLineColorName(ship.line);
