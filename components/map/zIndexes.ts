export const Z_INDEXES = {
  port: 1,
  origin: 2,
  ship: 3,
  cluster: 4,
  selectedShip: 5,
} as const;
