import type {Cruise} from '../../store/cruises';

export type LogbookEntry = {key: string} & (
  | {
      type:
        | 'upcomingHeader'
        | 'addCruise'
        | 'pastHeader'
        | 'statistics'
        | 'noPastCruises';
    }
  | {type: 'nextCruise'; cruise: Cruise}
  | {type: 'row'; cruise: Cruise; isFirst: boolean; isLast: boolean}
);

const createRows = (cruises: Cruise[]): LogbookEntry[] =>
  cruises.map((cruise, index) => ({
    type: 'row',
    key: cruise.id,
    cruise,
    isFirst: index === 0,
    isLast: index === cruises.length - 1,
  }));

/** Flattens both sections into the items of one virtualised list. */
export const createLogbookEntries = ({
  upcoming: [nextCruise, ...laterCruises],
  past,
}: {
  upcoming: Cruise[];
  past: Cruise[];
}): LogbookEntry[] => [
  {type: 'upcomingHeader', key: 'upcomingHeader'},
  nextCruise
    ? {type: 'nextCruise', key: 'nextCruise', cruise: nextCruise}
    : {type: 'addCruise', key: 'addCruise'},
  ...createRows(laterCruises),
  {type: 'pastHeader', key: 'pastHeader'},
  ...(past.length > 0
    ? [{type: 'statistics', key: 'statistics'} as const, ...createRows(past)]
    : [{type: 'noPastCruises', key: 'noPastCruises'} as const]),
];
