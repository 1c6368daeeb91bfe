import {checklistItemsReducer} from '../checklistItems';
import {checklistsReducer} from '../checklists';
import {cruisesReducer} from '../cruises';
import {favouritesReducer} from '../favourites';
import {
  persistTable,
  type UserDataStorage,
} from '../persistence/persistUserData';
import {photosReducer} from '../photos';

/** To change a table's stored shape, raise its version and add a migration to that version. */
export const createTableReducers = (target: UserDataStorage) => ({
  cruises: persistTable({name: 'cruises', reducer: cruisesReducer}, target, {
    version: 1,
  }),
  checklists: persistTable(
    {name: 'checklists', reducer: checklistsReducer},
    target,
    {version: 1},
  ),
  checklistItems: persistTable(
    {name: 'checklistItems', reducer: checklistItemsReducer},
    target,
    {version: 1},
  ),
  favourites: persistTable(
    {name: 'favourites', reducer: favouritesReducer},
    target,
    {version: 1},
  ),
  photos: persistTable({name: 'photos', reducer: photosReducer}, target, {
    version: 1,
  }),
});
