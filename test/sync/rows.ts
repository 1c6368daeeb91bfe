import {selectChecklistItems} from '../../store/checklistItems';
import {createChecklist} from '../../store/checklists';
import {createCruise, type CruiseFields} from '../../store/cruises';
import type {AppStore} from '../../store/store';

type Store = Pick<AppStore, 'dispatch' | 'getState'>;

export const CRUISE_FIELDS: CruiseFields = {
  shipId: null,
  shipName: 'Noordam',
  line: null,
  departDate: '2026-07-10',
  returnDate: '2026-07-16',
  embarkPortId: null,
  destinations: [],
  cabin: null,
  memories: '',
};

/** Returns the new cruise's id. */
export const addCruise = (store: Store, fields: Partial<CruiseFields> = {}) =>
  store.dispatch(createCruise({...CRUISE_FIELDS, ...fields})).payload.id;

/** Returns the new list's id and its items. */
export const addChecklist = (
  store: Store,
  itemTexts: string[],
  cruiseId: string | null = null,
) => {
  const {id: listId} = store.dispatch(
    createChecklist({cruiseId, title: 'Packing', template: 'blank', itemTexts}),
  ).payload;
  return {listId, items: selectChecklistItems(store.getState(), listId)};
};
