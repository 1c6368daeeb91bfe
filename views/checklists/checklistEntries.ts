import {createSelector} from '@reduxjs/toolkit';
import {
  selectChecklists,
  selectStandaloneChecklists,
  type Checklist,
} from '../../store/checklists';
import {selectCruises, type Cruise} from '../../store/cruises';

export type ChecklistEntry = {key: string} & (
  | {type: 'header'; cruise: Cruise | null}
  | {type: 'list'; list: Checklist; isFirst: boolean; isLast: boolean}
);

const createGroup = (
  cruise: Cruise | null,
  lists: Checklist[],
): ChecklistEntry[] =>
  lists.length === 0
    ? []
    : [
        {type: 'header', key: cruise?.id ?? 'standalone', cruise},
        ...lists.map((list, index) => ({
          type: 'list' as const,
          key: list.id,
          list,
          isFirst: index === 0,
          isLast: index === lists.length - 1,
        })),
      ];

/** The standalone lists, then each cruise's, latest departure first. */
export const selectChecklistEntries = createSelector(
  [selectChecklists, selectStandaloneChecklists, selectCruises],
  (lists, standaloneLists, cruises) => [
    ...createGroup(null, standaloneLists),
    ...[...cruises].reverse().flatMap(cruise =>
      createGroup(
        cruise,
        lists.filter(list => list.cruiseId === cruise.id),
      ),
    ),
  ],
);
