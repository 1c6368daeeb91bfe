import type {Photo} from '../api/generated';
import {cruiseDeleted} from './cruises';
import {createListSelector} from './sync/createListSelector';
import {createTableReducer} from './sync/createTableReducer';
import {createEditAction} from './sync/editActions';
import {getNextSortIndex, sortBySortIndex} from './sync/sortIndexes';
import {
  deleteGroup,
  deleteRow,
  insertRow,
  listGroupValues,
  listTableValues,
} from './sync/syncedTable';
import type {SyncedTable} from './sync/syncedTable';

export type {Photo};

type State = {photos: SyncedTable<Photo>};

/** Takes the `id`, a UUID, from the caller, which has already stored the file under it. */
export const addPhoto =
  createEditAction<Omit<Photo, 'sortIndex'>>('photos/add');

export const deletePhoto =
  createEditAction<Pick<Photo, 'id' | 'cruiseId'>>('photos/delete');

export const photosReducer = createTableReducer<Photo>('photo', builder =>
  builder
    .addCase(addPhoto, (table, {payload, meta}) => {
      const {id, cruiseId, width, height} = payload;
      const siblings = listGroupValues(table.groups[cruiseId]);
      const sortIndex = getNextSortIndex(siblings);
      const photo = {id, cruiseId, width, height, sortIndex};
      insertRow(table, cruiseId, photo, meta.editTimestamp);
    })
    .addCase(deletePhoto, (table, {payload: {id, cruiseId}, meta}) => {
      deleteRow(table.groups[cruiseId]?.[id], meta.editTimestamp);
    })
    .addCase(cruiseDeleted, (table, {payload: cruiseId, meta}) => {
      deleteGroup(table.groups[cruiseId], meta.editTimestamp);
    }),
);

export const selectCruisePhotos = createListSelector(
  [(state: State, cruiseId: string) => state.photos.groups[cruiseId]],
  group => sortBySortIndex(listGroupValues(group)),
);

export const selectAllPhotos = createListSelector(
  [(state: State) => state.photos.groups],
  groups => sortBySortIndex(listTableValues(groups)),
);

/** Ids of the photos whose record the server holds, so that their file can be uploaded. */
export const selectSyncedPhotoIds = createListSelector(
  [(state: State) => state.photos.groups],
  groups =>
    Object.values(groups)
      .flatMap(group => Object.values(group))
      .filter(row => !row.pending)
      .map(row => row.values.id),
);
