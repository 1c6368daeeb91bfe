import {selectChecklists} from './checklists';
import {selectCruises} from './cruises';
import {selectFavourites} from './favourites';
import {selectQuotes} from './quotes';
import type {RootState} from './store';

export const selectHasUserData = (state: RootState): boolean =>
  [
    selectCruises(state),
    selectChecklists(state),
    selectFavourites(state, 'ship'),
    selectFavourites(state, 'port'),
    selectQuotes(state),
  ].some(rows => rows.length > 0);
