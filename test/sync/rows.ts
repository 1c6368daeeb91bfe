import {selectChecklistItems} from '../../store/checklistItems';
import {createChecklist} from '../../store/checklists';
import {createCruise, type CruiseFields} from '../../store/cruises';
import type {AppStore} from '../../store/store';
import {createCruiseFields} from '../fakes/cruises';

type Store = Pick<AppStore, 'dispatch' | 'getState'>;

/** Returns the new cruise's id. */
export const addCruise = (store: Store, fields: Partial<CruiseFields> = {}) =>
  store.dispatch(createCruise(createCruiseFields(fields))).payload.id;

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
