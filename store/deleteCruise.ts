import type {Dispatch} from '@reduxjs/toolkit';
import {
  deleteChecklist,
  detachChecklist,
  selectCruiseChecklists,
} from './checklists';
import {cruiseDeleted} from './cruises';

type State = Parameters<typeof selectCruiseChecklists>[0];

/** Deletes a cruise and its photos. With `keepLists`, its checklists become standalone. */
export const deleteCruise =
  ({id, keepLists}: {id: string; keepLists: boolean}) =>
  (dispatch: Dispatch, getState: () => State) => {
    for (const list of selectCruiseChecklists(getState(), id)) {
      dispatch(keepLists ? detachChecklist(list.id) : deleteChecklist(list.id));
    }
    dispatch(cruiseDeleted(id));
  };
