import {showToast} from '../../components/toast/toast';
import {intl} from '../../i18n/intl';
import {
  deleteChecklistItem,
  restoreChecklistItem,
  selectChecklistItems,
  type ChecklistItem,
} from '../../store/checklistItems';
import {
  deleteChecklist,
  restoreChecklist,
  type Checklist,
} from '../../store/checklists';
import type {AppThunk} from '../../store/store';
import {messages} from './messages';

export const deleteItemWithUndo =
  (item: ChecklistItem): AppThunk =>
  dispatch => {
    dispatch(deleteChecklistItem(item));
    showToast({
      text: intl.formatMessage(messages.deleted, {name: item.text}),
      onUndo: () => dispatch(restoreChecklistItem(item)),
    });
  };

export const deleteListWithUndo =
  (list: Checklist): AppThunk =>
  (dispatch, getState) => {
    const items = selectChecklistItems(getState(), list.id);
    dispatch(deleteChecklist(list.id));
    showToast({
      text: intl.formatMessage(messages.deleted, {name: list.title}),
      onUndo: () => dispatch(restoreChecklist({list, items})),
    });
  };
