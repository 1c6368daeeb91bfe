import {v5 as deriveUuid} from 'uuid';
import type {Favourite} from '../api/generated';
import {createListSelector} from './sync/createListSelector';
import {createTableReducer} from './sync/createTableReducer';
import {createEditAction} from './sync/editActions';
import {
  computeMove,
  getNextSortIndex,
  sortBySortIndex,
} from './sync/sortIndexes';
import {
  deleteRow,
  getLiveValues,
  getRootRow,
  insertRow,
  listTableValues,
  restoreRow,
  updateRow,
} from './sync/syncedTable';
import type {SyncedTable} from './sync/syncedTable';

export type {Favourite};

export type FavouriteKind = Favourite['kind'];
export type FavouriteTarget = Pick<Favourite, 'kind' | 'refId'>;

type Table = SyncedTable<Favourite>;
type State = {favourites: Table};

/** Two devices that star one ship derive the same id, which the server verifies. */
const deriveFavouriteId = ({kind, refId}: FavouriteTarget) =>
  deriveUuid(`wakeline:${kind}:${refId}`, deriveUuid.URL);

const listFavourites = (groups: Table['groups'], kind: FavouriteKind) =>
  listTableValues(groups).filter(favourite => favourite.kind === kind);

export const toggleFavourite =
  createEditAction<FavouriteTarget>('favourites/toggle');

/** `toIndex` is an index among the favourites of the same kind. */
export const moveFavourite = createEditAction<{id: string; toIndex: number}>(
  'favourites/move',
);

export const removeFavourite = createEditAction<string>('favourites/remove');

export const restoreFavourite =
  createEditAction<Favourite>('favourites/restore');

export const favouritesReducer = createTableReducer<Favourite>(
  'favourite',
  builder =>
    builder
      .addCase(toggleFavourite, (table, {payload: {kind, refId}, meta}) => {
        const id = deriveFavouriteId({kind, refId});
        const row = getRootRow(table, id);
        if (getLiveValues(row)) {
          deleteRow(row, meta.editTimestamp);
          return;
        }
        const sortIndex = getNextSortIndex(listFavourites(table.groups, kind));
        const createdAt = new Date(meta.editTimestamp).toISOString();
        const favourite = {id, kind, refId, sortIndex, createdAt};
        insertRow(table, id, favourite, meta.editTimestamp);
      })
      .addCase(moveFavourite, (table, {payload: {id, toIndex}, meta}) => {
        const kind = getRootRow(table, id)?.values.kind;
        const siblings = kind ? listFavourites(table.groups, kind) : [];
        for (const moved of computeMove(siblings, id, toIndex)) {
          updateRow(getRootRow(table, moved.id), moved, meta.editTimestamp);
        }
      })
      .addCase(removeFavourite, (table, {payload: id, meta}) => {
        deleteRow(getRootRow(table, id), meta.editTimestamp);
      })
      .addCase(restoreFavourite, (table, {payload, meta}) => {
        restoreRow(table, payload.id, payload, meta.editTimestamp);
      }),
);

/** The favourites of one kind, in the user's order. */
export const selectFavourites = createListSelector(
  [
    (state: State) => state.favourites.groups,
    (_state: State, kind: FavouriteKind) => kind,
  ],
  (groups, kind) => sortBySortIndex(listFavourites(groups, kind)),
);

/** The ship or port ids of one kind's favourites, in the user's order. */
export const selectFavouriteRefIds = createListSelector(
  [selectFavourites],
  favourites => favourites.map(favourite => favourite.refId),
);

export const selectIsFavourite = (state: State, target: FavouriteTarget) =>
  selectFavouriteRefIds(state, target.kind).includes(target.refId);
