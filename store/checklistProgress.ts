import {selectChecklistProgress} from './checklistItems';
import {selectCruiseChecklists} from './checklists';
import type {RootState} from './store';
import {createListSelector} from './sync/createListSelector';

/** The item counts of all of a cruise's lists together. */
export const selectCruiseProgress = createListSelector(
  [selectCruiseChecklists, (state: RootState) => state.checklistItems],
  (lists, checklistItems) =>
    lists
      .map(list => selectChecklistProgress({checklistItems}, list.id))
      .reduce(
        (sum, counts) => ({
          doneCount: sum.doneCount + counts.doneCount,
          totalCount: sum.totalCount + counts.totalCount,
        }),
        {doneCount: 0, totalCount: 0},
      ),
);
