/** SVG paths centred on the origin. A ship with no heading is drawn as a dot. */
export const SHIP_SHAPES = {
  arrow: 'M0-11C5-6 6-1 6 10L0 7.5-6 10C-6-1-5-6 0-11z',
  dot: 'M0-6.5a6.5 6.5 0 1 0 0 13a6.5 6.5 0 1 0 0-13z',
} as const;

export type ShipShape = keyof typeof SHIP_SHAPES;

export const SHIP_OUTLINE = {color: '#FFFFFF', width: 1.6} as const;

/** Map marker geometry in points. The image is also the touch target. */
export const SHIP_MARKER = {
  size: 44,
  selectedScale: 1.3,
  haloOpacity: 0.22,
} as const;

export const getShipShape = (headingDeg: number | null): ShipShape =>
  headingDeg === null ? 'dot' : 'arrow';
