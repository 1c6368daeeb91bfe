import {v4 as createUuid} from 'uuid';
import {
  addChecklistItem,
  deleteChecklistItem,
  editChecklistItem,
  moveChecklistItem,
  restoreChecklistItem,
  toggleChecklistItem,
} from '../../store/checklistItems';
import {deleteChecklist, renameChecklist} from '../../store/checklists';
import {markWelcomeSent, updateCruise} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {moveFavourite, toggleFavourite} from '../../store/favourites';
import {addPhoto} from '../../store/photos';
import {selectLogbook, type Device} from './device';
import {addChecklist, addCruise} from './rows';

/** Returns the edits that the device's rows allow. `seed` selects the rows; `text` is unique to the step. */
export const listPossibleEdits = (
  device: Device,
  seed: number,
  text: string,
) => {
  const {dispatch} = device;
  const {cruises, lists, items, favourites} = selectLogbook(device.getState());
  const cruise = cruises[seed % cruises.length];
  const list = lists[seed % lists.length];
  const item = items[seed % items.length];
  const favourite = favourites[seed % favourites.length];

  const edits: (() => unknown)[] = [
    () => addCruise(device, {memories: text}),
    () => addChecklist(device, [`${text} a`, `${text} b`], cruise?.id),
    () => dispatch(toggleFavourite({kind: 'ship', refId: `ship-${seed % 2}`})),
  ];
  if (cruise) {
    const {id} = cruise;
    const returnDate = `2027-07-${10 + (seed % 20)}`;
    edits.push(
      () => dispatch(updateCruise({id, changes: {memories: text}})),
      () =>
        dispatch(updateCruise({id, changes: {memories: text, cabin: text}})),
      () => dispatch(updateCruise({id, changes: {returnDate}})),
      () => dispatch(markWelcomeSent(id)),
      () =>
        dispatch(
          addPhoto({id: createUuid(), cruiseId: id, width: 4, height: 3}),
        ),
      () => dispatch(deleteCruise({id, keepLists: seed % 2 === 0})),
    );
  }
  if (list) {
    edits.push(
      () => dispatch(renameChecklist({id: list.id, title: text})),
      () => dispatch(addChecklistItem({listId: list.id, text})),
      () => dispatch(deleteChecklist(list.id)),
    );
  }
  if (item) {
    edits.push(
      () => dispatch(toggleChecklistItem(item)),
      () => dispatch(editChecklistItem({...item, text})),
      () => dispatch(moveChecklistItem({...item, toIndex: seed % 3})),
      () => dispatch(deleteChecklistItem(item)),
      () => {
        dispatch(deleteChecklistItem(item));
        dispatch(restoreChecklistItem(item));
      },
    );
  }
  if (favourite) {
    edits.push(() => dispatch(moveFavourite({id: favourite.id, toIndex: 0})));
  }
  return edits;
};
