import type {Cruise, CruiseFields} from '../../store/cruises';

export const createCruiseFields = (
  overrides: Partial<CruiseFields> = {},
): CruiseFields => ({
  shipId: null,
  shipName: 'Noordam',
  line: null,
  departDate: '2027-07-03',
  returnDate: '2027-07-10',
  embarkPortId: null,
  destinations: [],
  cabin: null,
  memories: '',
  ...overrides,
});

export const createCruiseValues = (
  overrides: Partial<CruiseFields> = {},
): Cruise => ({
  id: 'cruise',
  welcomeSent: false,
  ...createCruiseFields(overrides),
});
